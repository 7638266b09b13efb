const { version } = require("../../package.json");

module.exports = {
  name: "Coldre",
  slug: "coldre-preview",
  version,
  platforms: ["web"],
  web: { favicon: "../../assets/splash-icon.png" },
};
