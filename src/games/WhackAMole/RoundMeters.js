import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import {
  getMultiplier,
  HITS_PER_MULTIPLIER,
  MAX_MULTIPLIER,
  ROUND_STEPS,
  WARNING_SECONDS,
} from "./game";

const Meter = ({ label, icon, value, isValueAnimated, height, children }) => (
  <Panel
    accessible
    role="img"
    aria-label={label}
    style={[styles.meter, { height, borderRadius: height / 2 }]}
  >
    <Icon name={icon} size={height * 0.52} color={useTheme().text} />
    <PopOnChange value={isValueAnimated && value} fromScale={1.5}>
      <Text
        variant="display"
        size={height * 0.46}
        isCentered
        style={{ width: height * 0.66 }}
      >
        {value}
      </Text>
    </PopOnChange>
    <View style={[styles.gauge, { height: height * 0.34 }]}>{children}</View>
  </Panel>
);

const TimeMeter = memo(function TimeMeter({ state, secondsLeft, height }) {
  const theme = useTheme();
  const isEnding = secondsLeft <= WARNING_SECONDS;
  const barStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: Math.max(0, 1 - state.get().stepCount / ROUND_STEPS) },
    ],
  }));
  return (
    <Meter
      label={formatMessage("games.whackamole.secondsLeft", {
        count: secondsLeft,
      })}
      icon="clock"
      value={secondsLeft}
      isValueAnimated={isEnding}
      height={height}
    >
      <View style={[styles.segment, { backgroundColor: theme.divider }]}>
        <Animated.View
          style={[
            styles.bar,
            { backgroundColor: isEnding ? COLORS.coral : COLORS.teal },
            barStyle,
          ]}
        />
      </View>
    </Meter>
  );
});

const ComboMeter = memo(function ComboMeter({ comboCount, height }) {
  const theme = useTheme();
  const multiplier = getMultiplier(comboCount);
  const filledCount =
    multiplier === MAX_MULTIPLIER
      ? HITS_PER_MULTIPLIER
      : comboCount % HITS_PER_MULTIPLIER;
  const label = formatMessage("games.whackamole.comboLabel", { multiplier });
  useAnnouncement(multiplier > 1 ? label : null);
  return (
    <Meter
      label={label}
      icon="flame"
      value={formatMessage("games.whackamole.multiplier", { multiplier })}
      isValueAnimated
      height={height}
    >
      {listIndexes(HITS_PER_MULTIPLIER).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < filledCount
              ? styles.filledSegment
              : [styles.emptySegment, { backgroundColor: theme.divider }],
          ]}
        />
      ))}
    </Meter>
  );
});

const RoundMeters = ({ state, secondsLeft, comboCount, height, isStacked }) => (
  <View style={[styles.meters, !isStacked && styles.row]}>
    <View style={!isStacked && styles.half}>
      <TimeMeter state={state} secondsLeft={secondsLeft} height={height} />
    </View>
    <View style={!isStacked && styles.half}>
      <ComboMeter comboCount={comboCount} height={height} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  meters: { columnGap: 12, rowGap: 22 },
  row: { flexDirection: "row" },
  half: { flex: 1 },
  meter: {
    alignItems: "center",
    flexDirection: "row",
    gap: 4,
    paddingLeft: 8,
    paddingRight: 12,
  },
  gauge: { flex: 1, flexDirection: "row", gap: 2 },
  segment: {
    borderColor: COLORS.outline,
    borderRadius: 12,
    borderWidth: 2,
    flex: 1,
    overflow: "hidden",
  },
  filledSegment: { backgroundColor: COLORS.orange },
  emptySegment: { borderColor: "transparent" },
  bar: { flex: 1, transformOrigin: "left" },
});

export default memo(RoundMeters);
