import { StyleSheet } from "react-native";

import Icon from "../../components/Icon";
import SpringPressable from "../../components/SpringPressable";
import TextField from "../../components/TextField";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

const MAX_QUERY_LENGTH = 60;

const SearchField = ({ query, onChange, style }) => {
  const theme = useTheme();
  return (
    <TextField
      label={formatMessage("home.search")}
      placeholder={formatMessage("home.search")}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      style={style}
      accessory={
        query !== "" && (
          <SpringPressable
            aria-label={formatMessage("home.clearSearch")}
            onPress={() => onChange("")}
            style={styles.clearButton}
          >
            <Icon name="close" size={18} color={theme.text} />
          </SpringPressable>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  clearButton: {
    alignItems: "center",
    height: MIN_TARGET_SIZE,
    justifyContent: "center",
    width: MIN_TARGET_SIZE,
  },
});

export default SearchField;
