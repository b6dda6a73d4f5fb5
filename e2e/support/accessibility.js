import axe from "axe-core";

const AUDIT_SCRIPT = `
  axe.run({ resultTypes: ["violations"] }).then(({ violations }) =>
    violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => id + ": " + node.html.slice(0, 200)))
  )`;

/** Lists axe's serious and critical violations. axe runs in an isolated world, whose clock is real. */
export const listViolations = async ({ session }) => {
  const { frameTree } = await session.send("Page.getFrameTree");
  const { executionContextId } = await session.send(
    "Page.createIsolatedWorld",
    {
      frameId: frameTree.frame.id,
    }
  );
  const { result } = await session.send("Runtime.evaluate", {
    contextId: executionContextId,
    expression: `${axe.source};${AUDIT_SCRIPT}`,
    awaitPromise: true,
    returnByValue: true,
  });
  return result.value;
};

/** Multiplies text sizes by `factor`, as a phone's font scale does everywhere but in Game Play's fixed text. */
export const scaleFonts = ({ page }, factor) =>
  page.evaluate((scale) => {
    for (const element of document.querySelectorAll("[style*=font-size]")) {
      if (!element.closest("[data-testid=game-play]")) {
        element.style.fontSize = `${parseFloat(element.style.fontSize) * scale}px`;
      }
    }
  }, factor);
