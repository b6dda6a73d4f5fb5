"worklet";

// Lengths are in game units. Paddle 0 defends the bottom and paddle 1 the top.
export const COURT = { width: 100, height: 136 };
export const PADDLE_INSET = 11;
export const PADDLE_HALF_WIDTH = 11.5;
export const WINNING_POINTS = 7;
