import { Circle, Ellipse, G, Path } from "react-native-svg";

import CatFace from "../../components/CatFace";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { createGenerator, getRandomInteger } from "../../engine/random";

import { CENTER_X, TABLE_HEIGHT, TABLE_WIDTH } from "./table";

const SKY_COLOR = "#2F2869";
const NEBULA_COLORS = ["#3B3183", "#483B9A", "#5747AE"];

const createScatterPath = (seed, count, mark) => {
  const generator = createGenerator(seed);
  return listIndexes(count)
    .map(() => {
      const x = getRandomInteger(generator, 0, TABLE_WIDTH);
      const y = getRandomInteger(generator, 0, TABLE_HEIGHT);
      return `M${x} ${y}${mark}`;
    })
    .join("");
};

const DOT_PATH = createScatterPath(3, 110, "h.1");
const SPARKLE_PATH = createScatterPath(
  8,
  22,
  "q.4 2.6 3 3q-2.6.4-3 3q-.4-2.6-3-3q2.6-.4 3-3"
);

const Astronaut = () => (
  <G transform={`translate(${CENTER_X + 4} 190) rotate(-8)`}>
    <Path d="M12 30q14 6 17-4" strokeWidth={6.5} />
    <Path d="M12 30q14 6 17-4" stroke={COLORS.orange} strokeWidth={3.6} />
    <Path d="M-10 20l-13-6M10 20l15-9M-6 32l-4 5M6 32l3 6" strokeWidth={9} />
    <Path
      d="M-10 20l-13-6M10 20l15-9M-6 32l-4 5M6 32l3 6"
      stroke={COLORS.blue}
      strokeWidth={6}
    />
    <Path d="M-12 14h24v13q0 8-12 8t-12-8z" fill={COLORS.blue} />
    <Path d="M-5 23h10v5l-5 2.5l-5-2.5z" fill={COLORS.cobalt} strokeWidth={1} />
    <Circle cy={-2} r={22} fill="#8E86DB" />
    <G transform="scale(0.5)">
      <CatFace />
    </G>
    <Circle cy={-2} r={20.4} stroke={COLORS.blue} strokeWidth={1.8} />
    <Path d="M-17-7a16 16 0 0 1 2-5M-6-19q6-2 11 0" stroke={COLORS.white} />
  </G>
);

/** The picture printed on the playing surface. No ball collides with it. */
const Scenery = () => (
  <>
    <G stroke="none">
      <Path d={`M0 0H${TABLE_WIDTH}V${TABLE_HEIGHT}H0z`} fill={SKY_COLOR} />
      <Path
        d="M0 120Q30 50 90 62T200 30V170Q150 200 160 250T60 290T0 250z"
        fill={NEBULA_COLORS[0]}
      />
      <Circle cx={96} cy={100} r={50} fill={NEBULA_COLORS[1]} />
      <Circle cx={96} cy={196} r={52} fill={NEBULA_COLORS[1]} />
      <Circle cx={96} cy={196} r={39} fill={NEBULA_COLORS[2]} />
      <Path d={SPARKLE_PATH} fill={COLORS.purple} fillOpacity={0.6} />
      <Ellipse cx={CENTER_X} cy={366} rx={86} ry={48} fill={NEBULA_COLORS[2]} />
      <Path
        d="M68 329a6 2.5 0 1 0 12 0a6 2.5 0 1 0-12 0M99 334a5 2 0 1 0 10 0a5 2 0 1 0-10 0M84 343a4 2 0 1 0 8 0a4 2 0 1 0-8 0"
        fill={NEBULA_COLORS[0]}
      />
    </G>
    <G stroke={COLORS.purple}>
      <Path d={DOT_PATH} strokeWidth={1} />
      <Path
        d="M58 100a38 38 0 1 0 76 0a38 38 0 1 0-76 0M36 188Q15 168 15 136M15 108V100A85 85 0 0 1 50 31"
        strokeWidth={1.2}
        strokeDasharray={[0.1, 4]}
      />
    </G>
    <Path
      d="M162 62l-12 13M166 69l-9 9M155 61l-7 8"
      stroke={COLORS.pink}
      strokeOpacity={0.6}
    />
    <Path
      d="M147 73q.7 5.3 6 6q-5.3.7-6 6q-.7-5.3-6-6q5.3-.7 6-6"
      fill={COLORS.pink}
      stroke="none"
    />
    <Astronaut />
  </>
);

export default Scenery;
