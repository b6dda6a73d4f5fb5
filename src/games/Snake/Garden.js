import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G } from "react-native-svg";

import CatFace from "../../components/CatFace";
import Drawing from "../../components/Drawing";
import Panel from "../../components/Panel";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

import { createGardenLayers, VIEW_BOX } from "./gardenLayers";

const Garden = () => {
  const layers = createGardenLayers(useTheme().isDark);
  return (
    <Panel style={styles.garden}>
      <Svg
        width="100%"
        height="100%"
        viewBox={Object.values(VIEW_BOX).join(" ")}
        preserveAspectRatio="none"
      >
        <Drawing layers={layers} />
        <G transform="translate(168 -25) rotate(8) scale(0.5)">
          <CatFace />
        </G>
      </Svg>
    </Panel>
  );
};

const styles = StyleSheet.create({
  garden: { inset: -OUTLINE_WIDTH, overflow: "hidden", position: "absolute" },
});

export default memo(Garden);
