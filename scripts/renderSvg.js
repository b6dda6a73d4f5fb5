import { Resvg } from "@resvg/resvg-js";
import sharp from "sharp";

/** Rasterises `svgText` at `width` pixels, with the app's display font. */
export const renderSvg = (svgText, width) =>
  sharp(
    new Resvg(svgText, {
      fitTo: { mode: "width", value: width },
      font: {
        fontFiles: ["assets/fonts/LilitaOne-Regular.ttf"],
        loadSystemFonts: false,
      },
    })
      .render()
      .asPng()
  );
