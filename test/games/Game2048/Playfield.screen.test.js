import { screen } from "@testing-library/react-native";

import { createSample2048Save } from "../../../dev/sample2048Save";
import {
  activateControl,
  pressControl,
  relaunchApp,
  renderApp,
} from "../../support/renderApp";

const renderSavedGame = () =>
  renderApp("/play/2048", {
    records: { "savedGame.2048": createSample2048Save() },
  });

const moveAndUndo = async () => {
  await activateControl("Right");
  await pressControl(/^Undo/);
};

test("the fourth undo is not available", async () => {
  await renderSavedGame();
  await moveAndUndo();
  await moveAndUndo();
  await moveAndUndo();
  await activateControl("Right");
  expect(screen.getByLabelText("Undo (0)")).toBeDisabled();
});

test("a relaunch does not return a used undo", async () => {
  const services = await renderSavedGame();
  await moveAndUndo();
  await relaunchApp(services, "/play/2048");
  expect(screen.getByLabelText("Undo (2)")).toBeOnTheScreen();
});
