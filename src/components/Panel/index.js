import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** An outlined surface. The outline takes OUTLINE_WIDTH from each side of its size. */
const Panel = ({ color, style, ...viewProps }) => {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.panel,
        theme.outlined,
        { backgroundColor: color ?? theme.card },
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({ panel: { borderRadius: RADII.panel } });

export default Panel;
