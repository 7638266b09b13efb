const { name, slug, scheme, version, platforms } = require("../../app.config");

// The native settings are already compiled into the development client.
module.exports = { name, slug, scheme, version, platforms };
