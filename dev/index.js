import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";

import { createPreviewServices } from "./previewServices";
import AppRoot from "../src/AppRoot";

// Lottie's web player would otherwise fetch this file from a CDN.
setWasmUrl(require("@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm"));

// A browser would otherwise treat a sideways drag on a board as its Back gesture.
document.documentElement.style.overscrollBehavior = "none";
document.body.style.overscrollBehavior = "none";

const url = new URL(window.location.href);
const servicesPromise = createPreviewServices(new URLSearchParams(url.search));

// Without the scenario in the URL, a reload is a relaunch that keeps the stored data.
url.searchParams.delete("scenario");
window.history.replaceState(null, "", url);

const Preview = () => {
  const [services, setServices] = useState(null);
  useEffect(() => {
    servicesPromise.then(setServices);
  }, []);
  return services && <AppRoot services={services} />;
};

registerRootComponent(Preview);
