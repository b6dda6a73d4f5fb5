import { registerRootComponent } from "expo";
import tcp from "react-native-tcp-socket";
import udp from "react-native-udp";

import AppRoot from "./src/AppRoot";
import { createAudio } from "./src/services/audio";
import { backButton } from "./src/services/backButton";
import { haptics } from "./src/services/haptics";
import { createLanLink } from "./src/services/lanLink";
import { network } from "./src/services/network";
import { createSeed } from "./src/services/seed";
import { storage } from "./src/services/storage";

const services = {
  audio: createAudio(),
  backButton,
  createSeed,
  haptics,
  lanLink: createLanLink({
    udp,
    tcp,
    getLocalAddress: network.getLocalAddress,
  }),
  network,
  storage,
};

const App = () => <AppRoot services={services} />;

registerRootComponent(App);
