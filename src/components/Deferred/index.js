import { useDeferredValue } from "react";

/**
 * Updates `children` in a background render, so that the player's move is drawn
 * first. With `defersMount`, their first render is in the background too.
 */
const Deferred = ({ defersMount = false, children }) =>
  useDeferredValue(children, defersMount ? null : undefined);

export default Deferred;
