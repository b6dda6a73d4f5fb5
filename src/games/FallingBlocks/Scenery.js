import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import {
  createFill,
  createStroke,
  formatEllipse,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";

import { WELL_VIEW_BOX } from "./tilePaths";

/** From the top of the sky to the horizon. */
export const SKY_COLORS = [
  "#3D3888",
  "#483F96",
  "#5747A4",
  "#6A50AE",
  "#855BB3",
];

const BAND_TOPS = [92, 170, 232, 278];
const CLOUD_EDGE =
  "a22 22 0 0 1 36-6a30 30 0 0 1 54 4a17 17 0 0 1 28 2a27 27 0 0 1 48-8a24 24 0 0 1 42 6a20 20 0 0 1 34 2";
const FAR_ROOFS =
  "M0 360v-62h14v-14l11-14l11 14v26h22v-20h26v26h20v-34l9-20l9 20v26h24v-14q14-20 28 0v18h10v-28h16v76z";
const NEAR_ROOFS =
  "M0 360v-36l20-17l20 17v10h8v-16h34v20h8v-8l16-15l7 6v-8h6v14l3 3v8h10v-18h36v12l16-14l16 14v28z";
const ROOF_CAT =
  "M143 320q-2-10 3-15l-1-12l5 3h5l5-3l-1 12q4 4 4 11q5 0 4-9h3q2 14-10 13z";

const formatMarks = (points, mark) =>
  points
    .match(/\d+,\d+/g)
    .map((point) => `M${point}${mark}`)
    .join("");

const LAYERS = [
  ...BAND_TOPS.map((top, index) =>
    createFill(
      `M${index % 2 ? -40 : -6} ${top}${CLOUD_EDGE}V360H-40z`,
      SKY_COLORS[index + 1]
    )
  ),
  {
    ...createFill(
      listIndexes(5)
        .map((index) => `M${40 * index} 0v360h20V0z`)
        .join("") + formatEllipse(164, 44, 28),
      COLORS.white
    ),
    fillOpacity: 0.045,
  },
  createFill("M160 25a19.5 19.5 0 1 0 22 26a16 16 0 0 1-22-26z", "#FFEFB8"),
  createStroke("M149 46q2.5 3 5 0M154 55q3 3 7 2", 1.3, SKY_COLORS[0]),
  createFill(
    formatMarks(
      "26,22 52,58 118,52 18,112 178,108 92,124 140,186 44,190",
      "q.6 3.4 4 4q-3.4.6-4 4q-.6-3.4-4-4q3.4-.6 4-4"
    ),
    COLORS.purple
  ),
  createStroke(
    formatMarks(
      "10,54 48,12 84,46 126,14 190,10 62,104 146,126 116,104 34,142 186,176 96,188 12,206",
      "h.1"
    ),
    1.8,
    COLORS.purple
  ),
  createFill(FAR_ROOFS, SKY_COLORS[1]),
  createFill(NEAR_ROOFS + ROOF_CAT, "#352F75"),
  createFill(
    formatMarks(
      "11,330 23,330 11,343 55,325 69,325 69,338 103,334 139,328 155,328 139,341 181,334",
      "h6v8h-6z"
    ) + formatMarks("149,300 154,300", "h2v2h-2z"),
    "#7D6290"
  ),
];

/** The town at dusk behind the pieces. It is dim, so that gaps in the stack stay clear. */
const Scenery = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox={WELL_VIEW_BOX}
    style={StyleSheet.absoluteFill}
  >
    <Drawing layers={LAYERS} />
  </Svg>
);

export default memo(Scenery);
