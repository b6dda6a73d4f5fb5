import { memo } from "react";
import { StyleSheet, View } from "react-native";

import DirectionKey from "../../components/DirectionKey";

const DirectionPad = ({ height, onSelect }) => {
  const renderKey = (direction) => (
    <DirectionKey
      direction={direction}
      onSelect={onSelect}
      style={styles.key}
    />
  );
  return (
    <View style={[styles.pad, { height }]}>
      {renderKey("left")}
      <View style={styles.middleColumn}>
        {renderKey("up")}
        {renderKey("down")}
      </View>
      {renderKey("right")}
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { flexDirection: "row", gap: 8 },
  middleColumn: { flex: 1.2, gap: 8 },
  key: { borderRadius: 18, flex: 1 },
});

export default memo(DirectionPad);
