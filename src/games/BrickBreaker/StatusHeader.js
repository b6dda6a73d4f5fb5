import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatMessage } from "../../i18n";

import { getMultiplier } from "./damage";
import { INITIAL_LIFE_COUNT } from "./game";
import { STAGES } from "./stages";

const Lives = memo(function Lives({ lifeCount, size }) {
  const label = formatMessage("games.brickbreaker.lives", { count: lifeCount });
  useAnnouncement(label);
  return (
    <PopOnChange
      value={lifeCount}
      fromScale={1.4}
      accessible
      role="img"
      aria-label={label}
      style={styles.lives}
    >
      {listIndexes(Math.max(INITIAL_LIFE_COUNT, lifeCount)).map((index) => (
        <View key={index} style={index >= lifeCount && styles.lostLife}>
          <Icon name="heart" size={size} />
        </View>
      ))}
    </PopOnChange>
  );
});

const StageTitle = memo(function StageTitle({ stageIndex, fontSize, style }) {
  const caption = formatMessage("games.brickbreaker.stageNumber", {
    number: stageIndex + 1,
    total: STAGES.length,
  });
  useAnnouncement(caption);
  return (
    <View accessible style={style}>
      <Text variant="display" size={fontSize * 1.15} numberOfLines={1}>
        {formatMessage(`games.brickbreaker.stages.${STAGES[stageIndex].name}`)}
      </Text>
      <Text size={fontSize * 0.8} isSecondary numberOfLines={1}>
        {caption}
      </Text>
    </View>
  );
});

const Combo = ({ comboCount, fontSize }) => {
  const multiplier = getMultiplier(comboCount);
  const isMultiplied = multiplier > 1;
  return (
    <PopOnChange value={multiplier} fromScale={isMultiplied ? 1.5 : 1}>
      <View
        accessible
        style={[styles.combo, isMultiplied && styles.multipliedCombo]}
      >
        <Text variant="display" size={fontSize} color={COLORS.textPrimary}>
          {formatMessage(
            `games.brickbreaker.${isMultiplied ? "multipliedCombo" : "combo"}`,
            { comboCount, multiplier }
          )}
        </Text>
      </View>
    </PopOnChange>
  );
};

/** The stage, combo and lives: a row above the court, or a card beside it. */
const StatusHeader = ({
  stageIndex,
  comboCount,
  lifeCount,
  fontSize,
  isCard,
}) => {
  const Container = isCard ? Panel : View;
  return (
    <Container style={isCard ? styles.card : styles.row}>
      <StageTitle
        stageIndex={stageIndex}
        fontSize={fontSize}
        style={isCard ? styles.centeredTitle : styles.title}
      />
      <Combo comboCount={comboCount} fontSize={fontSize} />
      <Lives
        lifeCount={lifeCount}
        size={fontSize * (lifeCount > INITIAL_LIFE_COUNT ? 1.25 : 1.7)}
      />
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: 6 },
  card: { alignItems: "center", gap: 28, paddingVertical: 36 },
  title: { flex: 1, paddingLeft: 4 },
  centeredTitle: { alignItems: "center" },
  combo: {
    backgroundColor: COLORS.surface,
    borderColor: COLORS.outline,
    borderRadius: 30,
    borderWidth: 2,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  multipliedCombo: { backgroundColor: COLORS.yellow },
  lives: { flexDirection: "row" },
  lostLife: { opacity: 0.22 },
});

export default memo(StatusHeader);
