import { mkdir, writeFile } from "node:fs/promises";

import sharp from "sharp";

import { DEVICES } from "./devices";

const OUTPUT_DIRECTORY = "screenshots";
const SHEET_GAP = 10;
const SHEET_ROW_HEIGHT = 640;
const COLOR_SCHEMES = ["light", "dark"];

/** Saves one picture with a row for each colour scheme and a column for each device. */
const saveContactSheet = async (name, rows) => {
  const tiles = [];
  let sheetWidth = 0;
  for (const [rowIndex, images] of rows.entries()) {
    let left = SHEET_GAP;
    for (const image of images) {
      const { data, info } = await sharp(image)
        .resize({ height: SHEET_ROW_HEIGHT, withoutEnlargement: true })
        .toBuffer({ resolveWithObject: true });
      const top = SHEET_GAP + rowIndex * (SHEET_ROW_HEIGHT + SHEET_GAP);
      tiles.push({ input: data, left, top });
      left += info.width + SHEET_GAP;
    }
    sheetWidth = left;
  }
  const height = SHEET_GAP + rows.length * (SHEET_ROW_HEIGHT + SHEET_GAP);
  await sharp({
    create: { width: sheetWidth, height, channels: 3, background: "#ECE9F5" },
  })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/sheets/${name}.png`);
};

/** Saves the current screen on every device, light and dark, and its contact sheet. */
export const saveScreenshots = async (app, name) => {
  await mkdir(`${OUTPUT_DIRECTORY}/sheets`, { recursive: true });
  const rows = COLOR_SCHEMES.map(() => []);
  for (const deviceName of Object.keys(DEVICES)) {
    await app.setDevice(deviceName);
    for (const [rowIndex, colorScheme] of COLOR_SCHEMES.entries()) {
      await app.page.emulateMedia({ colorScheme });
      await app.waitForRender();
      const image = await app.page.screenshot();
      await writeFile(
        `${OUTPUT_DIRECTORY}/${name}-${deviceName}-${colorScheme}.png`,
        image
      );
      rows[rowIndex].push(image);
    }
  }
  await app.page.emulateMedia({ colorScheme: "light" });
  await app.setDevice("phone");
  await saveContactSheet(name, rows);
};
