import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";

import LevelButton from "./LevelButton";

const COLUMN_COUNT = 5;
const CELL_PADDING = 6;

const getStatus = ({ highestUnlocked, completed }, level) => {
  if (level > highestUnlocked) {
    return "locked";
  }
  return completed.includes(level) ? "completed" : "open";
};

const LevelPicker = ({ levelCount, progress, selectedLevel, onSelect }) => {
  const { isCompact, isTablet } = useScreenSize();
  const phoneRowCount = isCompact ? 1 : 2;
  const pageSize = COLUMN_COUNT * (isTablet ? 3 : phoneRowCount);
  // A level on the visible page; the page itself depends on the screen size.
  const [anchorLevel, setAnchorLevel] = useState(selectedLevel);
  const firstLevel = anchorLevel - ((anchorLevel - 1) % pageSize);
  const visibleCount = Math.min(pageSize, levelCount - firstLevel + 1);

  const renderPageButton = (labelKey, icon, targetLevel) => (
    <Button
      label={formatMessage(labelKey)}
      icon={icon}
      color={COLORS.white}
      size="small"
      isIconOnly
      isDisabled={targetLevel < 1 || targetLevel > levelCount}
      onPress={() => setAnchorLevel(targetLevel)}
    />
  );

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading" size={20}>
            {formatMessage("detail.level")}
          </Text>
          <Text size={14} isSecondary>
            {formatMessage("detail.levelsDone", {
              completedCount: progress.completed.length,
              levelCount,
            })}
          </Text>
        </View>
        {levelCount > pageSize && (
          <>
            {renderPageButton("detail.previousLevels", "back", firstLevel - 1)}
            {renderPageButton(
              "detail.nextLevels",
              "forward",
              firstLevel + pageSize
            )}
          </>
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={formatMessage("detail.level")}
        style={styles.grid}
      >
        {listIndexes(visibleCount).map((index) => (
          <View key={index} style={styles.cell}>
            <LevelButton
              level={firstLevel + index}
              status={getStatus(progress, firstLevel + index)}
              isSelected={firstLevel + index === selectedLevel}
              height={isCompact ? 46 : 52}
              onSelect={onSelect}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: 8 },
  header: { alignItems: "center", flexDirection: "row", gap: 12 },
  titles: { flex: 1 },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginBottom: -CELL_PADDING,
    marginHorizontal: -CELL_PADDING,
  },
  cell: { padding: CELL_PADDING, width: `${100 / COLUMN_COUNT - 0.01}%` },
});

export default LevelPicker;
