// Renders the logo, the app icons and the splash image from assets/images/logo.svg.
import { readFileSync } from "node:fs";

import { COLORS } from "../src/constants/colors";

import { renderSvg } from "./renderSvg";

const OUTPUT_DIRECTORY = "assets/images";
const ICON_SIZE = 1024;

const logoText = readFileSync(`${OUTPUT_DIRECTORY}/logo.svg`, "utf8");
const logo = logoText.replace(/<\/?svg[^>]*>/g, "");
const mascot = logo.slice(0, logo.indexOf("<g font-family"));

const recolorShapes = (shapes, getColor) =>
  shapes.replace(/#[0-9a-f]{3,6}/gi, getColor);

const addWhiteBorder = (shapes) =>
  recolorShapes(shapes, () => COLORS.white).replace(
    /stroke-width="([\d.]+)"/g,
    (_, width) => `stroke-width="${Number(width) + 5}"`
  ) + shapes;

const createSvg = (viewBox, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;

/** Centres the mascot in a square of `side` logo units. */
const createIconSvg = (side, content) =>
  createSvg(`${36 - side / 2} ${39 - side / 2} ${side} ${side}`, content);

const iconBackground = `
  <rect x="-100" y="-100" width="300" height="300" fill="${COLORS.yellow}"/>
  <circle cx="36" cy="39" r="44" fill="#fff" opacity=".3"/>
  <circle cx="36" cy="39" r="58" fill="#fff" opacity=".16"/>`;

// Android tints the opaque pixels, so the outlines become holes.
const monochromeMascot = `
  <mask id="shape">${recolorShapes(mascot, (color) => (color === COLORS.outline ? "#000" : "#fff"))}</mask>
  <rect x="-100" y="-100" width="300" height="300" fill="#fff" mask="url(#shape)"/>`;

// A launcher may crop an adaptive icon to the central 61% of its layers.
const ADAPTIVE_SIDE = 150;

const ICONS = {
  icon: createIconSvg(100, iconBackground + addWhiteBorder(mascot)),
  "adaptive-foreground": createIconSvg(ADAPTIVE_SIDE, addWhiteBorder(mascot)),
  "adaptive-monochrome": createIconSvg(ADAPTIVE_SIDE, monochromeMascot),
  splash: createIconSvg(100, addWhiteBorder(mascot)),
};

for (const [name, svgText] of Object.entries(ICONS)) {
  renderSvg(svgText, ICON_SIZE)
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

renderSvg(createSvg("0 -3 240 84", addWhiteBorder(logo)), 720)
  .webp({ quality: 90 })
  .toFile(`${OUTPUT_DIRECTORY}/logo.webp`);
