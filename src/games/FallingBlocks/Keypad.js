import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import CommandKey from "./CommandKey";
import Drawing from "../../components/Drawing";
import { createStroke } from "../../components/Drawing/layers";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

const DROP_ICON = [createStroke("M7 3.5l5 5l5-5M7 10l5 5l5-5M5 20.5h14", 2.7)];
const ACTION_COLORS = { rotate: COLORS.teal, drop: COLORS.yellow };

const Keypad = ({ controller, height, isSingleRow, iconSize }) => {
  const renderArrow = (direction) => (
    <CommandKey
      command={direction}
      controller={controller}
      label={formatMessage(`directions.${direction}`)}
      color={COLORS.blue}
      style={styles.filling}
    >
      <Icon name={direction} size={iconSize} />
    </CommandKey>
  );

  const renderAction = (command, icon) => {
    const label = formatMessage(`games.fallingblocks.${command}`);
    return (
      <CommandKey
        command={command}
        controller={controller}
        label={label}
        color={ACTION_COLORS[command]}
        style={styles.filling}
      >
        <View style={styles.caption}>
          {icon}
          {!isSingleRow && (
            <Text
              variant="heading"
              size={iconSize * 0.6}
              color={COLORS.textPrimary}
            >
              {label}
            </Text>
          )}
        </View>
      </CommandKey>
    );
  };

  return (
    <View style={[styles.keypad, { height }]}>
      <View style={styles.arrows}>
        <View style={styles.row}>
          {renderArrow("left")}
          {isSingleRow && renderArrow("down")}
          {renderArrow("right")}
        </View>
        {!isSingleRow && renderArrow("down")}
      </View>
      <View style={[isSingleRow && styles.row, styles.actions]}>
        {renderAction("rotate", <Icon name="restart" size={iconSize} />)}
        {renderAction(
          "drop",
          <Svg width={iconSize} height={iconSize} viewBox="0 0 24 24">
            <Drawing layers={DROP_ICON} />
          </Svg>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", gap: 16, paddingTop: 4 },
  arrows: { flex: 3, gap: 8 },
  actions: { flex: 2, gap: 8 },
  row: { flex: 1, flexDirection: "row", gap: 8 },
  filling: { flex: 1 },
  caption: { alignItems: "center", flexDirection: "row", gap: 6 },
});

export default memo(Keypad);
