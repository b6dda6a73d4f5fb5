import { readdirSync } from "node:fs";

import { build } from "esbuild";

const CATALOG_FILE_PATTERN =
  /^src\/games\/(catalog\.js|defineGame\.js|\w+\/(index\.js|artwork\.webp))$/;

/** Lists the files and packages that the entry point and the routes import statically. */
const listLaunchImports = async () => {
  const routeFiles = readdirSync("src/app", { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .map((file) => `src/app/${file}`);
  const entryPoints = ["index.js", ...routeFiles];
  const { metafile } = await build({
    entryPoints,
    bundle: true,
    loader: { ".js": "jsx", ".ttf": "empty", ".webp": "empty" },
    metafile: true,
    outdir: "unwritten",
    packages: "external",
    write: false,
  });
  const launchImports = new Set(entryPoints);
  for (const file of launchImports) {
    metafile.inputs[file]?.imports
      .filter(({ kind }) => kind !== "dynamic-import")
      .forEach(({ path }) => launchImports.add(path));
  }
  return [...launchImports];
};

test("launch evaluates no game's rules, data or playfield", async () => {
  const gameFiles = (await listLaunchImports()).filter((path) =>
    path.startsWith("src/games/")
  );
  expect(gameFiles.filter((path) => !CATALOG_FILE_PATTERN.test(path))).toEqual(
    []
  );
});

test("launch does not evaluate boardgame.io", async () => {
  expect(
    (await listLaunchImports()).filter((path) =>
      path.startsWith("boardgame.io")
    )
  ).toEqual([]);
});
