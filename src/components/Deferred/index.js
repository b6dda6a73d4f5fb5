import { useDeferredValue } from "react";

/**
 * Updates `children` in a background render, so that the player's move is drawn
 * first. With `isMountDeferred`, their first render is in the background too.
 */
const Deferred = ({ isMountDeferred = false, children }) =>
  useDeferredValue(children, isMountDeferred ? null : undefined);

export default Deferred;
