import brickBreaker from "./BrickBreaker";
import catNumbers from "./CatNumbers";
import connectFour from "./ConnectFour";
import fallingBlocks from "./FallingBlocks";
import fiveLetters from "./FiveLetters";
import game2048 from "./Game2048";
import hangman from "./Hangman";
import mathMaze from "./MathMaze";
import memoryMatch from "./MemoryMatch";
import minesweeper from "./Minesweeper";
import pinball from "./Pinball";
import pong from "./Pong";
import reactionTime from "./ReactionTime";
import rockPaperScissors from "./RockPaperScissors";
import simon from "./Simon";
import snake from "./Snake";
import sudoku from "./Sudoku";
import ticTacToe from "./TicTacToe";
import trivia from "./Trivia";
import whackAMole from "./WhackAMole";

/** Every game, in the order of the Home grid. */
export const GAMES = [
  catNumbers,
  snake,
  game2048,
  minesweeper,
  fallingBlocks,
  connectFour,
  whackAMole,
  fiveLetters,
  sudoku,
  pinball,
  memoryMatch,
  ticTacToe,
  brickBreaker,
  trivia,
  hangman,
  pong,
  mathMaze,
  simon,
  reactionTime,
  rockPaperScissors,
];

export const findGame = (gameId) => GAMES.find((game) => game.id === gameId);
