import { advanceFrame } from "../../src/engine/timestep";

const recordStep = (steps, input) => steps.push([...input.commands]);

const runFrame = (frameMs, commands = []) => {
  const steps = [];
  advanceFrame(recordStep, steps, { commands }, frameMs, 0);
  return steps;
};

test("a command reaches only the first step of a frame", () => {
  expect(runFrame(1000 / 60, ["up"])).toEqual([["up"], []]);
});

test("a command waits through a frame too short for a step", () => {
  const commands = ["up"];
  runFrame(1, commands);
  expect(commands).toEqual(["up"]);
});

test("a five-second stall catches up only 100 ms", () => {
  expect(runFrame(5000)).toHaveLength(12);
});
