import path from "node:path";
import sharp from "sharp";

import type { ScreenSize } from "../browser/PreviewApp";

const COLUMN_COUNT = 5;
const PICTURES_PER_SHEET = 10;
const GAP_PX = 12;

/** Tiles the pictures into `<prefix>-1.png`, `<prefix>-2.png` and so on, each under its file name. */
export async function writeContactSheets(
  picturePaths: string[],
  { width, height }: ScreenSize,
  prefix: string,
): Promise<void> {
  const cellWidth = width + GAP_PX;
  const cellHeight = height + 2 * GAP_PX;
  for (
    let start = 0;
    start < picturePaths.length;
    start += PICTURES_PER_SHEET
  ) {
    const sheetPaths = picturePaths.slice(start, start + PICTURES_PER_SHEET);
    const layers = await Promise.all(
      sheetPaths.map(async (picturePath, index) => {
        const left = (index % COLUMN_COUNT) * cellWidth;
        const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
        const picture = await sharp(picturePath).resize(width).toBuffer();
        const caption = {
          text: {
            text: path.basename(picturePath, ".png"),
            font: "sans 14",
            rgba: true,
          },
        };
        return [
          { input: caption, left, top: top + 6 },
          { input: picture, left, top: top + 2 * GAP_PX },
        ];
      }),
    );
    await sharp({
      create: {
        width: Math.min(COLUMN_COUNT, sheetPaths.length) * cellWidth,
        height: Math.ceil(sheetPaths.length / COLUMN_COUNT) * cellHeight,
        channels: 3,
        background: "#a8b3c4",
      },
    })
      .composite(layers.flat())
      .toFile(`${prefix}-${start / PICTURES_PER_SHEET + 1}.png`);
  }
}
