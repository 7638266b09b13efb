import path from "node:path";
import sharp, { type Sharp } from "sharp";

const ASSETS_DIRECTORY = path.resolve(__dirname, "../../assets");
const SIDE_PX = 1024;

function renderSource(name: string, sidePx = SIDE_PX): Sharp {
  return sharp(path.join(ASSETS_DIRECTORY, "source", name)).resize(sidePx);
}

/** Centres the shield on a transparent canvas. */
function renderShield(scale: number): Promise<Buffer> {
  const margin = Math.round((SIDE_PX * (1 - scale)) / 2);
  return renderSource("shield.svg", SIDE_PX - 2 * margin)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: "transparent",
    })
    .toBuffer();
}

async function renderIcons(): Promise<void> {
  const icon = await renderSource("background.svg")
    .composite([{ input: await renderShield(1) }])
    .toBuffer();
  const roundedSquare = Buffer.from(
    `<svg width="${SIDE_PX}" height="${SIDE_PX}"><rect width="100%" height="100%" rx="288"/></svg>`,
  );
  const images = {
    // The App Store refuses an icon with an alpha channel.
    "icon.png": sharp(icon).removeAlpha(),
    "adaptive-background.png": renderSource("background.svg", 432),
    // Launchers show the central two thirds of an adaptive icon.
    "adaptive-foreground.png": sharp(await renderShield(0.72)),
    "notification-icon.png": renderSource("shield.svg", 160).extract({
      left: 32,
      top: 32,
      width: 96,
      height: 96,
    }),
    "splash-icon.png": sharp(icon).composite([
      { input: roundedSquare, blend: "dest-in" },
    ]),
  };
  for (const [name, image] of Object.entries(images)) {
    await image
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSETS_DIRECTORY, name));
  }
}

void renderIcons();
