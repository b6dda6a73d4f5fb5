import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import BoardOverlay from "../BoardOverlay";
import { SIDE_PANEL_GAP } from "../layout";

/**
 * Arranges `header`, the board (`children`) and `controls` by a result of
 * `getPlayfieldLayout`. `gesture` covers the board and the free space around it.
 */
const PlayfieldLayout = ({ layout, header, controls, gesture, children }) => {
  const { hasSidePanel, controlsWidth, headerHeight, controlsHeight } = layout;

  const renderSection = (content, minHeight) =>
    minHeight > 0 && (
      <View style={[styles.section, { width: controlsWidth, minHeight }]}>
        {content}
      </View>
    );

  const boardArea = (
    <View
      collapsable={false}
      style={[styles.boardArea, !hasSidePanel && styles.filling]}
    >
      <View
        testID="board"
        style={{ width: layout.boardWidth, height: layout.boardHeight }}
      >
        {children}
        <BoardOverlay />
      </View>
    </View>
  );

  // The board keeps its position in the tree, so a rotation does not remount it.
  return (
    <View
      testID="playfield"
      style={[styles.playfield, hasSidePanel && styles.row]}
    >
      {!hasSidePanel && renderSection(header, headerHeight)}
      {gesture ? (
        <GestureDetector gesture={gesture}>{boardArea}</GestureDetector>
      ) : (
        boardArea
      )}
      <View style={styles.sidePanel}>
        {hasSidePanel && renderSection(header, headerHeight)}
        {renderSection(controls, controlsHeight)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  playfield: { alignItems: "center", flex: 1, justifyContent: "center" },
  row: { flexDirection: "row", gap: SIDE_PANEL_GAP },
  boardArea: {
    alignItems: "center",
    alignSelf: "stretch",
    justifyContent: "center",
  },
  filling: { flex: 1 },
  sidePanel: { gap: 28 },
  section: { justifyContent: "center" },
});

export default PlayfieldLayout;
