import { memo } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import MemoPath from "../MemoPath";

import { EXPRESSIONS } from "./features";

/** A square viewBox that fits the face, crown included. */
export const CAT_FACE_VIEW_BOX = "-36 -41 72 72";

const HEAD_PATH =
  "M-27-6L-28-31Q-27-35-23-33L-9-22Q0-24 9-22L23-33Q27-35 28-31L27-6Q33 6 27 16Q18 27 0 27Q-18 27-27 16Q-33 6-27-6Z";

// React skips a constant element when the expression changes.
const FUR_DETAILS = (
  <>
    <Path
      d="M-23-26L-15-19L-22-14ZM23-26L15-19L22-14Z"
      fill={COLORS.pink}
      stroke="none"
    />
    <Path
      d="M0-21v7M-7-20l1 5M7-20l-1 5"
      strokeWidth={2.4}
      strokeOpacity={0.35}
    />
    <Ellipse cy={13} rx={13} ry={10} fill={COLORS.surface} stroke="none" />
    <Path
      d="M-24.5 10a4.5 3 0 1 0 9 0a4.5 3 0 1 0-9 0M15.5 10a4.5 3 0 1 0 9 0a4.5 3 0 1 0-9 0"
      fill={COLORS.coral}
      fillOpacity={0.6}
      stroke="none"
    />
  </>
);
const NOSE = (
  <Path d="M-2.5 7h5l-2.5 3z" fill={COLORS.outline} strokeWidth={2} />
);

/** An SVG group centred on the origin. `children` draw markings over the fur. */
const CatFace = ({
  expression = "happy",
  furColor = COLORS.orange,
  hasCrown = false,
  children,
}) => {
  const { eyes, mouth, detail } = EXPRESSIONS[expression];
  return (
    <G
      stroke={COLORS.outline}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <MemoPath d={HEAD_PATH} fill={furColor} />
      {children}
      {FUR_DETAILS}
      {eyes}
      {mouth}
      {NOSE}
      {detail}
      {hasCrown && (
        <Path
          d="M-12-19l-3-16l9 7l6-11l6 11l9-7l-3 16z"
          fill={COLORS.yellow}
          strokeWidth={2.6}
        />
      )}
    </G>
  );
};

export default memo(CatFace);
