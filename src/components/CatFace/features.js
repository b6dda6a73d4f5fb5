import { Ellipse, G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { formatEllipsePair } from "../Drawing/layers";

// One path draws both eyes, because a board can hold dozens of faces.
const renderEyePair = (x, y, radiusX, radiusY, fill) => (
  <Path
    d={formatEllipsePair(x, y, 12, radiusX, radiusY)}
    fill={fill}
    stroke="none"
  />
);

const renderOpenEyes = (x = 0, y = 0) => (
  <>
    {renderEyePair(x, y, 4, 5, COLORS.outline)}
    {renderEyePair(x + 1.4, y - 2, 1.5, 1.5, COLORS.white)}
  </>
);

const renderLine = (path) => <Path d={path} fill="none" strokeWidth={2.4} />;

const SMILE = renderLine("M0 10q-1 6-7 4M0 10q1 6 7 4");
const FROWN = renderLine("M0 10v4M-6 18.5q6-8 12 0");
const OPEN_SMILE = (
  <Path
    d="M-7 13.5q4 1 7-2q3 3 7 2q-1 8.5-7 8.5t-7-8.5z"
    fill={COLORS.coral}
    strokeWidth={2.2}
  />
);
const ROUND_MOUTH = (
  <Ellipse cy={17} rx={3} ry={3.5} fill={COLORS.coral} strokeWidth={2.2} />
);
const TEAR = (
  <Path d="M18 6q5 6 0 8q-5-2 0-8z" fill={COLORS.blue} strokeWidth={1.5} />
);

export const EXPRESSIONS = {
  happy: { eyes: renderOpenEyes(), mouth: SMILE },
  cheering: {
    eyes: renderLine("M-18 2q6-9 12 0M6 2q6-9 12 0"),
    mouth: OPEN_SMILE,
  },
  sleepy: {
    eyes: renderLine("M-18 0q6 6 12 0M6 0q6 6 12 0"),
    mouth: SMILE,
  },
  curious: {
    eyes: renderOpenEyes(2, -1),
    mouth: ROUND_MOUTH,
    detail: renderLine("M9-10q5-4 10 0"),
  },
  surprised: {
    eyes: renderOpenEyes(),
    mouth: ROUND_MOUTH,
    detail: renderLine("M-18-9q5-4 10-1M8-10q5-3 10 1"),
  },
  sad: {
    eyes: renderOpenEyes(0, 1),
    mouth: FROWN,
    detail: (
      <G>
        {renderLine("M-19-6l9-4M19-6l-9-4")}
        {TEAR}
      </G>
    ),
  },
  cross: {
    eyes: renderOpenEyes(0, 1),
    mouth: FROWN,
    detail: renderLine("M-19-9l12 6M19-9L7-3"),
  },
  dizzy: {
    eyes: renderLine("M-16-4l8 8M-8-4l-8 8M8-4l8 8M16-4l-8 8"),
    mouth: renderLine("M-7 17q2-4 4.5 0t4.5 0t4.5 0"),
  },
};
