import { memo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import Disc, { DISC_SIZE } from "./Disc";
import { CELL_SIZE, FRAME, getCellPoint, getColumnX, LANE_Y } from "./geometry";
import { getColumnLabel, listColumnDiscs } from "./labels";
import { getLandingCell, GRID } from "./rules";
import { listIndexes } from "../../engine/grid";

const COLUMNS = listIndexes(GRID.columnCount);
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];
const HIGHLIGHT_INSET = 4;

// A Pressable cannot follow a finger into another column, so each column is a
// responder. It has no children, which keeps `locationX` relative to it.
const Column = memo(function Column({
  column,
  discDigits,
  canMove,
  scale,
  onAim,
  onPress,
}) {
  const width = CELL_SIZE * scale;
  const pageLeftRef = useRef(0);

  /** Returns the column under the finger, or null beside the board. */
  const getTouchedColumn = ({ nativeEvent }) =>
    COLUMNS[
      column + Math.floor((nativeEvent.pageX - pageLeftRef.current) / width)
    ] ?? null;

  const handleGrant = ({ nativeEvent }) => {
    pageLeftRef.current = nativeEvent.pageX - nativeEvent.locationX;
    onAim(column);
  };

  const handleRelease = (event) => {
    const touchedColumn = getTouchedColumn(event);
    onAim(null);
    if (touchedColumn !== null) {
      onPress(touchedColumn);
    }
  };

  return (
    <View
      accessible
      role="button"
      aria-label={getColumnLabel(column, [...discDigits])}
      aria-disabled={!canMove}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onPress(column)}
      onStartShouldSetResponder={() => canMove}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => onAim(getTouchedColumn(event))}
      onResponderRelease={handleRelease}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => onAim(null)}
      style={[
        styles.column,
        { left: getColumnX(column) * scale - width / 2, width },
      ]}
    />
  );
});

const Preview = ({ column, landingCell, playerNumber, scale }) => {
  const width = (CELL_SIZE - HIGHLIGHT_INSET) * scale;
  const size = DISC_SIZE * scale;
  const renderDisc = (y, opacity) => (
    <View style={[styles.layer, { opacity, top: y * scale - size / 2 }]}>
      <Disc playerNumber={playerNumber} size={size} />
    </View>
  );
  return (
    <View
      testID="column-preview"
      style={[
        styles.column,
        styles.preview,
        { left: getColumnX(column) * scale - width / 2, width },
      ]}
    >
      <View
        style={[
          styles.layer,
          styles.highlight,
          {
            borderRadius: width / 2,
            height: (FRAME.height - 2 * HIGHLIGHT_INSET) * scale,
            top: (FRAME.y + HIGHLIGHT_INSET) * scale,
            width,
          },
        ]}
      />
      {renderDisc(LANE_Y, 1)}
      {landingCell !== undefined &&
        renderDisc(getCellPoint(landingCell).y, 0.5)}
    </View>
  );
};

/** The seven touch targets, with a preview of the move while a finger is down. */
const Columns = ({ board, turnNumber, canMove, scale, onMove }) => {
  const [aimedColumn, setAimedColumn] = useState(null);
  return (
    <>
      {canMove && aimedColumn !== null && (
        <Preview
          column={aimedColumn}
          landingCell={getLandingCell(board, aimedColumn)}
          playerNumber={turnNumber}
          scale={scale}
        />
      )}
      {COLUMNS.map((column) => (
        <Column
          key={column}
          column={column}
          discDigits={listColumnDiscs(board, column).join("")}
          canMove={canMove}
          scale={scale}
          onAim={setAimedColumn}
          onPress={onMove}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  column: { bottom: 0, position: "absolute", top: 0 },
  preview: { alignItems: "center", pointerEvents: "none" },
  layer: { position: "absolute" },
  highlight: { backgroundColor: "#FFFFFF40" },
});

export default Columns;
