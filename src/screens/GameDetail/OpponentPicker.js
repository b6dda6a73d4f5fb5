import SegmentedControl from "../../components/SegmentedControl";
import { DIFFICULTIES, DIFFICULTY_MULTIPLIERS } from "../../constants/games";
import { formatMessage } from "../../i18n";

const MODE_SEGMENTS = [
  { value: "solo", label: formatMessage("detail.modes.solo"), icon: "person" },
  {
    value: "local2p",
    label: formatMessage("detail.modes.local2p"),
    caption: formatMessage("detail.twoPlayerCaption"),
    icon: "people",
  },
];

const DIFFICULTY_SEGMENTS = DIFFICULTIES.map((difficulty) => ({
  value: difficulty,
  label: formatMessage(`detail.difficulties.${difficulty}`),
  caption: formatMessage("detail.multiplier", {
    multiplier: DIFFICULTY_MULTIPLIERS[difficulty],
  }),
}));

const OpponentPicker = ({
  game,
  mode,
  difficulty,
  onModeChange,
  onDifficultyChange,
}) => (
  <>
    {game.supportsLocal2P && (
      <SegmentedControl
        label={formatMessage("detail.mode")}
        segments={MODE_SEGMENTS}
        value={mode}
        onChange={onModeChange}
      />
    )}
    {game.hasDifficulty && mode === "solo" && (
      <SegmentedControl
        label={formatMessage("detail.difficulty")}
        segments={DIFFICULTY_SEGMENTS}
        value={difficulty}
        onChange={onDifficultyChange}
      />
    )}
  </>
);

export default OpponentPicker;
