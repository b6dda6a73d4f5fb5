import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";

import AppRoot from "../src/AppRoot";

import { createPreviewServices } from "./previewServices";

// Lottie's web player would otherwise fetch this file from a CDN.
setWasmUrl(require("@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm"));

// A browser would otherwise treat a drag on a board as a scroll, a zoom or Back,
// and ignore the next tap. Scroll views still scroll.
document.body.style.touchAction = "none";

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
