import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { COLORS } from "../../constants/colors";
import { SCREEN_PADDING } from "../../constants/theme";
import { GAMES } from "../../games/catalog";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";
import { preferencesChanged } from "../../store/preferences";

import CategoryChips from "./CategoryChips";
import GameCard, { CARD_MARGIN } from "./GameCard";
import PlayButtons from "./PlayButtons";
import { filterGames } from "./search";
import SearchField from "./SearchField";
import TopBar from "./TopBar";

const MIN_COLUMN_WIDTH = 200;

const renderCard = ({ item }) => <GameCard game={item} />;

const Home = () => {
  const dispatch = useDispatch();
  const { width, insets, isTablet } = useScreenSize();
  const [query, setQuery] = useState("");
  const category = useSelector((state) => state.preferences.lastCategory);

  const selectCategory = (lastCategory) =>
    dispatch(preferencesChanged({ lastCategory }));

  const clearFilters = () => {
    setQuery("");
    selectCategory(null);
  };

  const header = (
    <View style={styles.header}>
      <TopBar />
      <View style={[styles.actions, isTablet && styles.tabletActions]}>
        <PlayButtons style={isTablet && styles.half} />
        <SearchField
          query={query}
          onChange={setQuery}
          style={isTablet && styles.half}
        />
      </View>
      <CategoryChips selectedCategory={category} onSelect={selectCategory} />
    </View>
  );

  const emptyState = (
    <EmptyState
      title={formatMessage("home.noGames")}
      message={formatMessage("home.noGamesMessage")}
    >
      <Button label={formatMessage("home.clear")} onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <Screen color={COLORS.yellow} hasBottomInset={false}>
      <FlashList
        data={filterGames(GAMES, query, category)}
        keyExtractor={(game) => game.id}
        renderItem={renderCard}
        numColumns={Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH))}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{
          paddingBottom: insets.bottom,
          paddingHorizontal: SCREEN_PADDING - CARD_MARGIN,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 2, paddingHorizontal: CARD_MARGIN },
  actions: { gap: 15 },
  tabletActions: { alignItems: "center", flexDirection: "row" },
  half: { flex: 1 },
});

export default Home;
