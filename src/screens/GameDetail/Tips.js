import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";
import TipList from "../TipList";

/** Takes the room of the pickers in a game that has none. */
const Tips = ({ game }) => {
  const theme = useTheme();
  const { isTablet, isCompact } = useScreenSize();
  return isCompact ? null : (
    <View style={[styles.tips, { backgroundColor: theme.translucentCard }]}>
      <TipList game={game} size={isTablet ? 19 : 15} />
    </View>
  );
};

const styles = StyleSheet.create({
  tips: { borderRadius: RADII.panel, padding: 16 },
});

export default Tips;
