import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import Icon from "../Icon";

/** A disc that is ticked when the player finished a game that day; `children` show otherwise. */
const DayMarker = ({ isPlayed, isToday, size, children }) => {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.marker,
        {
          backgroundColor: isPlayed ? COLORS.orange : theme.divider,
          borderColor: isToday ? theme.text : "transparent",
          borderRadius: size / 2,
          height: size,
          width: size,
        },
      ]}
    >
      {isPlayed ? <Icon name="check" size={size * 0.5} /> : children}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: { alignItems: "center", borderWidth: 2, justifyContent: "center" },
});

export default DayMarker;
