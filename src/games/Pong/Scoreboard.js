import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import CatFace, { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import Text from "../../components/Text";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

import { WINNING_POINTS } from "./court";

const PORTRAIT_SIZE = 130;

/** Both players with a star for each point, beside the court on a wide screen. */
const Scoreboard = ({ players }) => {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.scoreboard}>
      {players.map(({ name, points, color, ...faceProps }) => (
        <Panel key={name} color={theme.getTint(color)} style={styles.card}>
          <Svg
            width={PORTRAIT_SIZE}
            height={PORTRAIT_SIZE}
            viewBox={CAT_FACE_VIEW_BOX}
          >
            <CatFace {...faceProps} />
          </Svg>
          <Text variant="display" size={30}>
            {name}
          </Text>
          <View style={styles.stars}>
            {listIndexes(WINNING_POINTS).map((index) => (
              <View key={index} style={index >= points && styles.unearned}>
                <Icon name="star" size={38} />
              </View>
            ))}
          </View>
        </Panel>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  scoreboard: { flexDirection: "column-reverse", gap: 32 },
  card: { alignItems: "center", gap: 8, padding: 20 },
  stars: { flexDirection: "row", gap: 4 },
  unearned: { opacity: 0.22 },
});

export default Scoreboard;
