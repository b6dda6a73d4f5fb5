import { memo } from "react";
import { StyleSheet, View } from "react-native";

import CommandKey from "./CommandKey";
import { getSpeed, GOAL_LINE_COUNT } from "./scoring";
import { PiecePreview } from "./Tiles";
import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

const formatText = (key, values) =>
  formatMessage(`games.fallingblocks.${key}`, values);

const formatType = (type) => formatText(`pieces.${type}`);

const renderTitle = (key, width, color) => (
  <Text variant="heading" size={Math.max(12, width * 0.18)} color={color}>
    {formatText(key)}
  </Text>
);

const NextPanel = ({ nextTypes, width }) => (
  <Panel
    accessible
    role="img"
    aria-label={formatText("nextLabel", {
      pieces: nextTypes.map(formatType).join(", "),
    })}
    style={[styles.panel, styles.next]}
  >
    {renderTitle("next", width)}
    <PopIn key={nextTypes.join("")} fromScale={0.7}>
      <PiecePreview type={nextTypes[0]} width={width * 0.84} />
    </PopIn>
    {nextTypes.slice(1).map((type, index) => (
      <PiecePreview key={index} type={type} width={width * 0.62} />
    ))}
  </Panel>
);

const HoldKey = ({ heldType, canHold, controller, width }) => (
  <CommandKey
    command="hold"
    controller={controller}
    label={
      heldType
        ? formatText("swapLabel", { piece: formatType(heldType) })
        : formatText("hold")
    }
    color={canHold ? COLORS.blue : COLORS.gray}
    isDisabled={!canHold}
    style={{ height: width * 1.05 }}
  >
    {renderTitle("hold", width, COLORS.textPrimary)}
    <View style={[styles.slot, { height: width * 0.52, width: width * 0.82 }]}>
      {heldType ? (
        <PopIn key={heldType}>
          <PiecePreview type={heldType} width={width * 0.74} />
        </PopIn>
      ) : (
        <Icon name="up" size={width * 0.3} color={COLORS.textSecondary} />
      )}
    </View>
  </CommandKey>
);

const GoalPanel = memo(function GoalPanel({ lineCount, level, width }) {
  const theme = useTheme();
  const isComplete = lineCount >= GOAL_LINE_COUNT;
  const values = { lineCount, goal: GOAL_LINE_COUNT };
  const speed = getSpeed({ level, lineCount });
  return (
    <Panel
      accessible
      role="img"
      aria-label={formatText(isComplete ? "goalDoneLabel" : "goalLabel", {
        ...values,
        speed,
      })}
      style={[styles.panel, styles.goal]}
    >
      {renderTitle("rows", width)}
      <PopIn key={lineCount} fromScale={1.4} style={styles.value}>
        {isComplete && <Icon name="star" size={width * 0.26} />}
        <Text variant="display" size={width * 0.27}>
          {isComplete ? lineCount : formatText("goalProgress", values)}
        </Text>
      </PopIn>
      <View
        style={[
          styles.track,
          { backgroundColor: theme.divider, height: width * 0.17 },
        ]}
      >
        <View
          style={[
            styles.bar,
            { width: `${Math.min(100, (100 * lineCount) / GOAL_LINE_COUNT)}%` },
          ]}
        />
      </View>
      {renderTitle("speed", width)}
      <PopIn key={`speed${speed}`} fromScale={1.4}>
        <Text variant="display" size={width * 0.27}>
          {speed}
        </Text>
      </PopIn>
    </Panel>
  );
});

const SideColumn = ({ preview, lineCount, level, controller, width }) => (
  <View style={[styles.column, { width, gap: width * 0.17 }]}>
    <NextPanel nextTypes={preview.nextTypes} width={width} />
    <GoalPanel lineCount={lineCount} level={level} width={width} />
    <HoldKey
      heldType={preview.heldType}
      canHold={preview.canHold}
      controller={controller}
      width={width}
    />
  </View>
);

const styles = StyleSheet.create({
  column: { marginVertical: -3 },
  panel: {
    alignItems: "center",
    borderRadius: 14,
    justifyContent: "space-evenly",
  },
  next: { flex: 5 },
  goal: { flex: 4 },
  value: { alignItems: "center", flexDirection: "row", gap: 2 },
  track: {
    borderColor: COLORS.outline,
    borderRadius: 14,
    borderWidth: 2,
    overflow: "hidden",
    width: "80%",
  },
  bar: { backgroundColor: COLORS.emerald, flex: 1 },
  slot: {
    alignItems: "center",
    backgroundColor: COLORS.white,
    borderRadius: 8,
    justifyContent: "center",
    marginTop: 3,
  },
});

export default SideColumn;
