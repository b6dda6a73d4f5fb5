// A tap in the drag zone moves the paddle, and its release launches a docked ball.
export { playMove } from "./pong";
