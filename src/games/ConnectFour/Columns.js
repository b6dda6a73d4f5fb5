import { memo, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import Deferred from "../../components/Deferred";
import GestureCell from "../../components/GestureCell";
import { listIndexes } from "../../engine/grid";

import Disc, { DISC_SIZE } from "./Disc";
import { CELL_SIZE, FRAME, getCellPoint, getColumnX, LANE_Y } from "./geometry";
import { getColumnLabel, listColumnDiscs } from "./labels";
import { getLandingCell, GRID } from "./rules";

const COLUMNS = listIndexes(GRID.columnCount);
const CENTER_COLUMN = 3;
const HIGHLIGHT_INSET = 4;

// A Pressable cannot follow a finger into another column, so each column is a
// responder. Its one child fills it, which keeps `locationX` relative to it.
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
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => onAim(getTouchedColumn(event))}
      onResponderRelease={handleRelease}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => onAim(null)}
      style={[
        styles.column,
        { left: getColumnX(column) * scale - width / 2, width },
      ]}
    >
      <GestureCell
        aria-disabled={!canMove}
        label={getColumnLabel(column, [...discDigits])}
        onActivate={() => onPress(column)}
        style={styles.target}
      />
    </View>
  );
});

/** The disc that waits above `column`, and while `isAiming` the path that it will take. */
const Preview = ({ column, isAiming, landingCell, playerNumber, scale }) => {
  const width = (CELL_SIZE - HIGHLIGHT_INSET) * scale;
  const size = DISC_SIZE * scale;
  const renderDisc = (y, opacity) => (
    <View style={[styles.layer, { opacity, top: y * scale - size / 2 }]}>
      <Disc playerNumber={playerNumber} size={size} />
    </View>
  );
  return (
    <View
      style={[
        styles.column,
        styles.preview,
        { left: getColumnX(column) * scale - width / 2, width },
      ]}
    >
      {isAiming && (
        <View
          testID="column-preview"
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
      )}
      {renderDisc(LANE_Y, 1)}
      {isAiming &&
        landingCell !== undefined &&
        renderDisc(getCellPoint(landingCell).y, 0.5)}
    </View>
  );
};

/** The seven touch targets and the player's next disc, which follows a finger that is down. */
const Columns = ({ board, turnNumber, canMove, scale, onMove }) => {
  const [aimedColumn, setAimedColumn] = useState(null);
  const previewColumn = aimedColumn ?? CENTER_COLUMN;
  // The labels render after the frame that shows a move; `onMove` checks the turn itself.
  const targets = useMemo(
    () =>
      COLUMNS.map((column) => (
        <Column
          key={column}
          column={column}
          discDigits={listColumnDiscs(board, column).join("")}
          canMove={canMove}
          scale={scale}
          onAim={setAimedColumn}
          onPress={onMove}
        />
      )),
    [board, canMove, scale, onMove]
  );
  return (
    <>
      {canMove && (
        <Preview
          column={previewColumn}
          isAiming={aimedColumn !== null}
          landingCell={getLandingCell(board, previewColumn)}
          playerNumber={turnNumber}
          scale={scale}
        />
      )}
      <Deferred>{targets}</Deferred>
    </>
  );
};

const styles = StyleSheet.create({
  column: { bottom: 0, position: "absolute", top: 0 },
  target: { flex: 1 },
  preview: { alignItems: "center", pointerEvents: "none" },
  layer: { position: "absolute" },
  highlight: { backgroundColor: "#FFFFFF40" },
});

export default Columns;
