import { tapMatch } from "../support/centers";

export const playMove = async (app, moveIndex) => {
  const hasEmptyEntry = await app.page
    .getByLabel("Your answer: nothing yet")
    .isVisible();
  const targets = [
    app.getButton(/^(Next|See score)$/),
    app.getButton(hasEmptyEntry ? String(moveIndex % 10) : "Check"),
    app.page.getByTestId("choice"),
  ];
  for (const target of targets) {
    if (await tapMatch(app, target, moveIndex)) {
      return;
    }
  }
};
