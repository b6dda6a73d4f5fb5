import { memo } from "react";
import { StyleSheet } from "react-native";

import Icon from "../../components/Icon";
import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";

export const getResultColor = (isCorrect) =>
  isCorrect ? COLORS.green : COLORS.coral;

/** A tick or a cross in a disc. */
const ResultMark = ({ isCorrect, size, style }) => (
  <PopIn
    style={[
      styles.mark,
      {
        backgroundColor: getResultColor(isCorrect),
        borderRadius: size / 2,
        height: size,
        width: size,
      },
      style,
    ]}
  >
    <Icon name={isCorrect ? "check" : "close"} size={size * 0.64} />
  </PopIn>
);

const styles = StyleSheet.create({
  mark: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderWidth: 2.5,
    justifyContent: "center",
  },
});

export default memo(ResultMark);
