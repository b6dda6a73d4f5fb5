import { DIFFICULTIES } from "../../constants/games";

import animals from "./questions/animals.json";
import arts from "./questions/arts.json";
import body from "./questions/body.json";
import food from "./questions/food.json";
import geography from "./questions/geography.json";
import history from "./questions/history.json";
import nature from "./questions/nature.json";
import ocean from "./questions/ocean.json";
import science from "./questions/science.json";
import space from "./questions/space.json";
import sports from "./questions/sports.json";
import stories from "./questions/stories.json";

const QUESTIONS_BY_TOPIC = {
  animals,
  arts,
  body,
  food,
  geography,
  history,
  nature,
  ocean,
  science,
  space,
  sports,
  stories,
};

/** Each is `{ topic, difficulty, text, answer, distractors, explanation }`. */
export const QUESTIONS = Object.entries(QUESTIONS_BY_TOPIC).flatMap(
  ([topic, questions]) => questions.map((question) => ({ topic, ...question }))
);

export const QUESTION_POOLS = Object.fromEntries(
  DIFFICULTIES.map((difficulty) => [
    difficulty,
    QUESTIONS.filter((question) => question.difficulty === difficulty),
  ])
);
