import { Image } from "expo-image";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStreakLength } from "../../hooks/useStreakLength";
import { formatMessage } from "../../i18n";

const LOGO = require("../../../assets/images/logo.webp");

const TopBar = () => {
  const { isTablet } = useScreenSize();
  const streakLength = useStreakLength();
  return (
    <View style={styles.bar}>
      <Image
        source={LOGO}
        accessible
        accessibilityLabel={formatMessage("appName")}
        contentFit="contain"
        contentPosition="left"
        style={[styles.logo, { height: isTablet ? 84 : 60 }]}
      />
      <Button
        label={String(streakLength)}
        aria-label={formatMessage("home.streakLabel", {
          days: formatMessage("common.dayCount", { count: streakLength }),
        })}
        icon="flame"
        color={COLORS.white}
        size="small"
        onPress={() => router.navigate("/progress")}
        style={styles.streak}
      />
      <Button
        label={formatMessage("settings.title")}
        icon="settings"
        size="small"
        isIconOnly
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { alignItems: "center", flexDirection: "row", gap: 12 },
  logo: { flex: 1 },
  streak: { gap: 3, minWidth: 62 },
});

export default TopBar;
