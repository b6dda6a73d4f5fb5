import { decodeDatagram, encodeDatagram } from "./framing";

const PROBE_NAME = "pocket-arcade";

export const PROBE_BYTES = encodeDatagram({ probe: PROBE_NAME });

export const isProbe = (bytes) => decodeDatagram(bytes)?.probe === PROBE_NAME;
