import { registerRootComponent } from "expo";

import AppRoot from "./src/AppRoot";
import { createAudio } from "./src/services/audio";
import { backButton } from "./src/services/backButton";
import { haptics } from "./src/services/haptics";
import { createSeed } from "./src/services/seed";
import { storage } from "./src/services/storage";

const services = {
  audio: createAudio(),
  backButton,
  createSeed,
  haptics,
  storage,
};

const App = () => <AppRoot services={services} />;

registerRootComponent(App);
