import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Mascot from "../../components/Mascot";
import Panel from "../../components/Panel";
import Text from "../../components/Text";
import { formatInteger, formatMessage } from "../../i18n";

import { ANIMATIONS } from "./animations";
import Display from "./Display";
import { Alien, BlackHole, PawButton, Planet, Spinner, Star } from "./drawings";
import { POINTS } from "./scoring";
import Sprite, { Drawing } from "./Sprite";

const BUTTON_RADIUS = 12;
const BUTTON_SCALE = 6;
const BUTTON_SIZE = 2 * BUTTON_RADIUS * BUTTON_SCALE;
const MAX_COLUMN_WIDTH = 360;

const EXPRESSIONS = {
  weakLaunch: "curious",
  ballSaved: "surprised",
  multiplier: "cheering",
  multiball: "cheering",
  jackpot: "cheering",
  gameOver: "sleepy",
};

const AWARDS = [
  { name: "bumper", radius: 14, drawing: <Planet index={0} /> },
  { name: "target", radius: 8, drawing: <Alien /> },
  { name: "spinner", radius: 9, drawing: <Spinner /> },
  { name: "allLanes", radius: 8, drawing: <Star /> },
  { name: "jackpot", radius: 14, drawing: <BlackHole /> },
];

const AwardList = () => (
  <Panel style={styles.awards}>
    {AWARDS.map(({ name, radius, drawing }) => (
      <View key={name} accessible style={styles.award}>
        <Drawing radius={radius} size={46}>
          {drawing}
        </Drawing>
        <Text size={19} style={styles.awardName}>
          {formatMessage(`games.pinball.awards.${name}`)}
        </Text>
        <Text variant="display" size={22}>
          {formatInteger(POINTS[name])}
        </Text>
      </View>
    ))}
  </Panel>
);

/** Fills the `width` on each side of the table on a landscape screen. */
const SidePanels = ({ state, status, width }) => {
  const renderColumn = (flipperIndex, content) => (
    <View style={[styles.column, { width: Math.min(width, MAX_COLUMN_WIDTH) }]}>
      <View style={styles.content}>{content}</View>
      <View style={styles.button}>
        <Sprite
          state={state}
          scale={BUTTON_SCALE}
          position={[BUTTON_RADIUS, BUTTON_RADIUS]}
          radius={BUTTON_RADIUS}
          animation={ANIMATIONS.button}
          id={flipperIndex}
        >
          <PawButton />
        </Sprite>
      </View>
    </View>
  );
  return (
    <View style={styles.layer}>
      {renderColumn(
        0,
        <>
          <View style={styles.mascot}>
            <Mascot expression={EXPRESSIONS[status.messageName]} size={220} />
          </View>
          <Display status={status} height={66} />
        </>
      )}
      {renderColumn(1, <AwardList />)}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    flexDirection: "row",
    inset: 0,
    justifyContent: "space-between",
    pointerEvents: "none",
    position: "absolute",
  },
  column: { paddingBottom: 32, paddingHorizontal: 8 },
  content: { flex: 1, gap: 12, justifyContent: "center" },
  mascot: { alignItems: "center" },
  button: { alignSelf: "center", height: BUTTON_SIZE, width: BUTTON_SIZE },
  awards: { gap: 12, padding: 18 },
  award: { alignItems: "center", flexDirection: "row", gap: 12 },
  awardName: { flex: 1 },
});

export default memo(SidePanels);
