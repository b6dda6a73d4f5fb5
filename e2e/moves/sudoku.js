export { playMove } from "../support/numberPuzzle";
