import app from "./en/app";
import friends from "./en/friends";
import brickBreaker from "./en/games/brickBreaker";
import catNumbers from "./en/games/catNumbers";
import connectFour from "./en/games/connectFour";
import fallingBlocks from "./en/games/fallingBlocks";
import fiveLetters from "./en/games/fiveLetters";
import game2048 from "./en/games/game2048";
import hangman from "./en/games/hangman";
import mathMaze from "./en/games/mathMaze";
import memoryMatch from "./en/games/memoryMatch";
import minesweeper from "./en/games/minesweeper";
import pinball from "./en/games/pinball";
import pong from "./en/games/pong";
import reactionTime from "./en/games/reactionTime";
import rockPaperScissors from "./en/games/rockPaperScissors";
import simon from "./en/games/simon";
import snake from "./en/games/snake";
import sudoku from "./en/games/sudoku";
import ticTacToe from "./en/games/ticTacToe";
import trivia from "./en/games/trivia";
import whackAMole from "./en/games/whackAMole";
import puzzles from "./en/puzzles";

export default {
  ...app,
  friends,
  puzzles,
  games: {
    brickbreaker: brickBreaker,
    catnumbers: catNumbers,
    connect4: connectFour,
    fallingblocks: fallingBlocks,
    fiveletters: fiveLetters,
    2048: game2048,
    hangman,
    mathmaze: mathMaze,
    memorymatch: memoryMatch,
    minesweeper,
    pinball,
    pong,
    reactiontime: reactionTime,
    rockpaperscissors: rockPaperScissors,
    simon,
    snake,
    sudoku,
    tictactoe: ticTacToe,
    trivia,
    whackamole: whackAMole,
  },
};
