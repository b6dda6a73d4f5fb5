import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnUI } from "react-native-worklets";

import Deferred from "../../components/Deferred";
import { getActivationProps } from "../../components/GestureCell/activation";
import Panel from "../../components/Panel";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import { getAppearance } from "./appearance";
import Emblem, { formatPolarPoint } from "./Emblem";

const MIN_ROW_ASPECT_RATIO = 1.45;
// A taller stage has room to stack its emblem and text at any width.
const MAX_ROW_HEIGHT = 460;
const MIN_CAPTION_SIZE = 15;
const RAY_DEGREES = 15;
const PAW =
  "q2.5 0 4.3 3.7q.7 3-2.3 2.8q-2-.8-4 0q-3 .2-2.3-2.8q1.8-3.7 4.3-3.7" +
  ["m-7-.7", "m3.4-3.4", "m4 0", "m3.4 3.4"]
    .map((move) => `${move}a1.6 1.6 0 0 0 3.2 0a1.6 1.6 0 0 0-3.2 0`)
    .join("");

const PAW_PATH = listIndexes(49)
  .map((index) => {
    const row = Math.floor(index / 7);
    return `M${(index % 7) * 34 - 110 + (row % 2) * 17} ${row * 30 - 92}${PAW}`;
  })
  .join("");

const RAY_PATH = listIndexes(180 / RAY_DEGREES)
  .map((index) => {
    const degrees = 2 * index * RAY_DEGREES;
    return `M0 0L${formatPolarPoint(160, degrees)}L${formatPolarPoint(160, degrees + RAY_DEGREES)}z`;
  })
  .join("");

const Pattern = memo(function Pattern({ path, opacity }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-100 -100 200 200"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path d={path} fill={COLORS.white} fillOpacity={opacity} />
    </Svg>
  );
});

const Message = ({ size, appearance, textColor }) => {
  const { emblem, title, caption, expression, reactionMs } = appearance;
  const isRow =
    size.height < MAX_ROW_HEIGHT &&
    size.width / size.height > MIN_ROW_ASPECT_RATIO;
  const emblemSize = isRow
    ? Math.min(size.height * 0.8, size.width * 0.42)
    : Math.min(size.height * 0.52, size.width * 0.84);
  return (
    <View style={[styles.message, isRow && styles.row]}>
      <Emblem
        name={emblem}
        size={emblemSize}
        expression={expression}
        reactionMs={reactionMs}
      />
      <View style={[styles.texts, isRow && { width: emblemSize * 1.15 }]}>
        <Text
          variant="display"
          size={Math.round(emblemSize * 0.21)}
          color={textColor}
          isCentered
        >
          {title}
        </Text>
        <Text
          size={Math.max(MIN_CAPTION_SIZE, Math.round(emblemSize * 0.068))}
          color={textColor}
          isCentered
        >
          {caption}
        </Text>
      </View>
    </View>
  );
};

// Mounted, transparent, during the wait: showing it then needs no React commit.
const Signal = ({ state, playerIndex, size }) => {
  const layerStyle = useAnimatedStyle(() => ({
    opacity: Number(state.get().hasShownSignal),
  }));
  const pressStyle = useAnimatedStyle(() => {
    const hasTapped = state.get().tapTimes[playerIndex] !== null;
    return { transform: [{ scale: hasTapped ? 0.85 : 1 }] };
  });
  return (
    <Animated.View
      aria-hidden
      testID="signal"
      style={[styles.signal, layerStyle]}
    >
      <Pattern path={RAY_PATH} opacity={0.35} />
      <Animated.View style={[styles.filling, pressStyle]}>
        <Message
          size={size}
          textColor={COLORS.textPrimary}
          appearance={{
            emblem: "burst",
            title: formatMessage("games.reactiontime.signal"),
            caption: formatMessage("games.reactiontime.signalCaption"),
          }}
        />
      </Animated.View>
    </Animated.View>
  );
};

/** The panel that one player watches and taps. A screen reader calls the worklet `onTap`. */
const Stage = ({ state, status, playerIndex, width, height, onTap }) => {
  const size = { width, height };
  const theme = useTheme();
  const appearance = getAppearance(status, playerIndex);
  return (
    <Panel
      accessible
      role="button"
      {...getActivationProps(() => scheduleOnUI(onTap, playerIndex))}
      color={theme.getTint(appearance.color)}
      style={[styles.stage, size]}
    >
      <Pattern path={PAW_PATH} opacity={theme.isDark ? 0.06 : 0.4} />
      <PopOnChange value={status.phase} fromScale={0.85} style={styles.filling}>
        <Message size={size} appearance={appearance} />
      </PopOnChange>
      {status.phase === "waiting" && (
        <Deferred isMountDeferred>
          <Signal state={state} playerIndex={playerIndex} size={size} />
        </Deferred>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  stage: { overflow: "hidden" },
  filling: { flex: 1 },
  signal: { backgroundColor: COLORS.green, inset: 0, position: "absolute" },
  message: { alignItems: "center", flex: 1, justifyContent: "space-evenly" },
  row: { flexDirection: "row" },
  texts: { gap: 2, paddingHorizontal: 6 },
});

export default memo(Stage);
