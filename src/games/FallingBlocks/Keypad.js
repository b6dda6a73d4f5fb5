import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import {
  createFill,
  createShape,
  createStroke,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

import CommandKey from "./CommandKey";
import { useKeypadGesture } from "./useKeypadGesture";

/** The width of every pad in drawing units. */
export const PAD_WIDTH = 360;

const CAT_PAD_PATH =
  "M52 20h72l9-15l22 15h50l22-15l9 15h72q46 0 47 44q0 30-18 66q-22 44-64 44q-24 0-44-12h-98q-20 12-44 12q-42 0-64-44Q5 94 5 64q1-44 47-44z";
const BAR_PAD_PATH =
  "M30 12h118l7-9l14 9h22l14-9l7 9h118q26 0 26 26v10q0 26-26 26H30Q4 74 4 48V38q0-26 26-26z";

const createBodyLayers = (path, strokeWidth) => [
  createStroke(path, 2.6 * strokeWidth, COLORS.white),
  createShape(path, COLORS.orange, strokeWidth),
];

/** `centers` lists the keys in reading order, in drawing units. */
export const PADS = {
  cat: {
    height: 180,
    keySize: 64,
    centers: {
      left: [53, 63],
      right: [125, 63],
      down: [89, 133],
      hold: [235, 63],
      rotate: [307, 63],
      drop: [271, 133],
    },
    layers: [
      ...createBodyLayers(CAT_PAD_PATH, 3),
      createFill("M131 21l4-8l12 8zM229 21l-4-8l-12 8z", COLORS.pink),
      createStroke("M180 28v15M170 28l1 9M190 28l-1 9", 4, "#D9853B"),
      createFill(formatEllipse(180, 136, 23, 17), COLORS.surface),
      createFill(formatEllipsePair(180, 129, 36, 8, 5), COLORS.coral),
      createFill(formatEllipsePair(180, 113, 21, 6, 7.5), COLORS.outline),
      createFill(formatEllipsePair(182, 110, 21, 2.2), COLORS.white),
      createShape("M175 126h10l-5 5z", COLORS.outline),
      createStroke("M167 138q7 8 13-2q6 10 13 2M180 131v5", 2.6),
    ],
  },
  bar: {
    height: 79,
    keySize: 46,
    centers: {
      left: [36, 43],
      down: [86, 43],
      right: [136, 43],
      hold: [224, 43],
      rotate: [274, 43],
      drop: [324, 43],
    },
    layers: [
      ...createBodyLayers(BAR_PAD_PATH, 2),
      createFill(formatEllipse(180, 51, 12, 9), COLORS.surface),
      createFill(formatEllipsePair(180, 36, 10, 3, 4), COLORS.outline),
      createStroke("M178 46h4M173 52q4 4 7-3q3 7 7 3M180 17v7", 1.8),
    ],
  },
  row: {
    height: 58,
    keySize: 55,
    centers: {
      left: [28, 29],
      down: [87, 29],
      right: [146, 29],
      hold: [214, 29],
      rotate: [273, 29],
      drop: [332, 29],
    },
    layers: [],
  },
};

const Keypad = ({ pad, scale, canHold, sendCommand, setControl }) => {
  const gesture = useKeypadGesture(pad, scale, sendCommand, setControl);
  const frame = { width: PAD_WIDTH * scale, height: pad.height * scale };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.keypad, frame]}>
        <Svg {...frame} viewBox={`0 0 ${PAD_WIDTH} ${pad.height}`}>
          <Drawing layers={pad.layers} />
        </Svg>
        {Object.entries(pad.centers).map(([command, [x, y]]) => (
          <CommandKey
            key={command}
            command={command}
            onActivate={sendCommand}
            isDisabled={command === "hold" && !canHold}
            size={pad.keySize * scale}
            x={x * scale}
            y={y * scale}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ keypad: { alignSelf: "center" } });

export default memo(Keypad);
