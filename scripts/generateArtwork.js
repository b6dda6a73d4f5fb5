// Renders each game's artwork.svg to artwork.webp. Arguments name the game
// directories to render; with none, it renders them all.
import { readdirSync, readFileSync } from "node:fs";

import { renderSvg } from "./renderSvg";

const CARD_VIEW_BOX = 'viewBox="0 0 160 120"';
// The subject stays inside the card's box; wide layouts also show the margins.
const WIDE_VIEW_BOX = 'viewBox="-50 0 260 120"';
const IMAGE_WIDTH = 1300;

const listGameDirectories = () =>
  readdirSync("src/games", { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0
  ? requestedNames
  : listGameDirectories()) {
  const svgText = readFileSync(`src/games/${name}/artwork.svg`, "utf8");
  renderSvg(svgText.replace(CARD_VIEW_BOX, WIDE_VIEW_BOX), IMAGE_WIDTH)
    .webp({ quality: 82, effort: 6 })
    .toFile(`src/games/${name}/artwork.webp`);
}
