import { G, Path } from "react-native-svg";

import CatFace from "../../components/CatFace";
import { COLORS, mixColors } from "../../constants/colors";

const CREAM = "#FFE9C9";
const shadeColor = (color) => mixColors(color, "#7A3510", 0.6);

const renderPatch = (path, color) => (
  <Path d={path} fill={color} stroke="none" />
);

// `markings` lie under the face and `accessory` over it, so that the five differ without colour.
const BREEDS = {
  1: {
    furColor: COLORS.white,
    accessory: (
      <G stroke={COLORS.outline} strokeWidth={2.4} strokeLinejoin="round">
        <Path d="M14-23L1-32q-4 8 0 15zl12-7q5 8-1 16z" fill={COLORS.coral} />
        <Path
          d="M10.5-23a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0"
          fill={COLORS.pink}
        />
      </G>
    ),
  },
  2: {
    furColor: COLORS.orange,
    markings: renderPatch(
      "M-3-21.5h6L0-7zM-11-21l5.5-.5L-7-10zM11-21l-5.5-.5L7-10zM-25.5-8L-17-5l-10 2zM-28 0l10 3l-10.5 2.5zM25.5-8L17-5l10 2zM28 0l-10 3l10.5 2.5z",
      shadeColor(COLORS.orange)
    ),
  },
  3: {
    furColor: COLORS.gray,
    markings: (
      <G>
        {renderPatch(
          "M0-17Q-4-4-8 5Q-20 8-22 19Q-14 25.5 0 25.5T22 19Q20 8 8 5Q4-4 0-17z",
          COLORS.white
        )}
        <Path
          d="M-20.5-1a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0M3.5-1a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0M-3.5-2h7M-20.5-2l-5-2M20.5-2l5-2"
          fill={COLORS.white}
          stroke={COLORS.cobalt}
          strokeWidth={2.6}
        />
      </G>
    ),
    eyelidColors: [COLORS.white, COLORS.white],
  },
  4: {
    furColor: COLORS.yellow,
    markings: (
      <Path
        d="M-13-13h.1M-21-7h.1M-3-11h.1M4-16h.1M12-11h.1M21-7h.1M-24 2h.1M24 2h.1M-18 18h.1M18 18h.1"
        stroke={shadeColor(COLORS.yellow)}
        strokeWidth={5.5}
      />
    ),
  },
  5: {
    furColor: COLORS.brown,
    eyelidColors: [CREAM, COLORS.brown],
    markings: renderPatch(
      "M-25.5-6l-1-25q.5-2 2.5-1L-9.5-20.5Q0-12-2 2Q-6 16-25.5 15Q-31 6-25.5-6z",
      CREAM
    ),
  },
};

/** The SVG group of the cat numbered `value`, for CAT_FACE_VIEW_BOX. */
const Cat = ({ value, expression }) => {
  const { furColor, markings, accessory } = BREEDS[value];
  return (
    <G>
      <CatFace furColor={furColor} expression={expression}>
        {markings}
      </CatFace>
      {accessory}
    </G>
  );
};

/** Closed eyes that cover the open eyes of the same cat. */
export const Eyelids = ({ value }) => {
  const { furColor, eyelidColors = [furColor, furColor] } = BREEDS[value];
  const getLidPath = (x) => `M${x - 5} 0a5 6 0 1 0 10 0a5 6 0 1 0-10 0`;
  return (
    <G>
      <Path d={getLidPath(-12)} fill={eyelidColors[0]} />
      <Path d={getLidPath(12)} fill={eyelidColors[1]} />
      <Path
        d="M-16.5 1q4.5 3 9 0M7.5 1q4.5 3 9 0"
        fill="none"
        stroke={COLORS.outline}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </G>
  );
};

export default Cat;
