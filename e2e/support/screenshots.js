import { mkdir, writeFile } from "node:fs/promises";

import { expect } from "@playwright/test";
import sharp from "sharp";

import { MAX_FONT_SCALE } from "../../src/constants/theme";

import { listViolations, scaleFonts } from "./accessibility";
import { DEVICES } from "./devices";

const OUTPUT_DIRECTORY = "screenshots";
// The fake clock does not hold CSS animations, so each is taken to its end.
const SCREENSHOT_OPTIONS = { animations: "disabled" };
const SHEET_GAP = 10;
const SHEET_ROW_HEIGHT = 640;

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
    sheetWidth = Math.max(sheetWidth, left);
  }
  const height = SHEET_GAP + rows.length * (SHEET_ROW_HEIGHT + SHEET_GAP);
  await sharp({
    create: { width: sheetWidth, height, channels: 3, background: "#ECE9F5" },
  })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/sheets/${name}.png`);
};

const saveImage = async (fileName, image) => {
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}.png`, image);
  return image;
};

const captureLargeText = async (app) => {
  await scaleFonts(app, MAX_FONT_SCALE);
  const image = await app.page.screenshot(SCREENSHOT_OPTIONS);
  await scaleFonts(app, 1 / MAX_FONT_SCALE);
  return image;
};

/**
 * Saves the current screen on every device, light and dark, and audits it with
 * axe. The contact sheet ends with a greyscale picture and one at 130% font scale.
 */
export const saveScreenshots = async (app, name) => {
  await mkdir(`${OUTPUT_DIRECTORY}/sheets`, { recursive: true });
  const rows = { light: [], dark: [] };
  let largeTextImage;
  for (const deviceName of Object.keys(DEVICES)) {
    await app.setDevice(deviceName);
    for (const colorScheme of Object.keys(rows)) {
      await app.page.emulateMedia({ colorScheme });
      await app.waitForRender();
      const image = await app.page.screenshot(SCREENSHOT_OPTIONS);
      rows[colorScheme].push(
        await saveImage(`${name}-${deviceName}-${colorScheme}`, image)
      );
      if (deviceName === "phone") {
        expect
          .soft(await listViolations(app), `axe: ${name}, ${colorScheme}`)
          .toEqual([]);
      }
    }
    largeTextImage ??= await captureLargeText(app);
  }
  await app.page.emulateMedia({ colorScheme: "light" });
  await app.setDevice("phone");
  const greyscaleImage = await sharp(rows.light[1]).greyscale().toBuffer();
  await saveContactSheet(name, [
    [...rows.light, await saveImage(`${name}-greyscale`, greyscaleImage)],
    [...rows.dark, await saveImage(`${name}-large-text`, largeTextImage)],
  ]);
};
