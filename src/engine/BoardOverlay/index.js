import { createContext, useContext } from "react";

export const BoardOverlayContext = createContext(null);

/** Draws Game Play's start prompt or countdown over its parent. PlayfieldLayout includes it. */
const BoardOverlay = () => useContext(BoardOverlayContext);

export default BoardOverlay;
