const { readdirSync } = require("node:fs");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import only the layers listed after it.
const LAYERS = [
  "app",
  "screens",
  "friends",
  "games",
  "engine",
  "components",
  "hooks",
  "store",
  "constants",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
}));

const gameZones = readdirSync("src/games", { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `src/games/${name}`,
    from: "src/games",
    except: [`./${name}`, "./defineGame.js"],
  }));

const WORKLET_FILE = "Program:has(> ExpressionStatement[directive='worklet'])";

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/"]),
  expoConfig,
  {
    // Without this, the cycle check parses every imported package.
    settings: { "import/ignore": ["node_modules", "\\.(json|ttf|webp)$"] },
    rules: {
      eqeqeq: "error",
      "no-shadow": "error",
      "no-use-before-define": ["error", { variables: false }],
      "prefer-const": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", ["sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // These four parse React Native's Flow sources; Metro reports the same faults.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            ...gameZones,
            { target: "src", from: ["dev", "test", "e2e", "bench"] },
            { target: "src/!(services)/**", from: "src/services" },
            { target: "src/*.js", from: "src/services" },
            { target: "src/games", from: "src/store" },
          ],
        },
      ],
      // Hermes lacks these, or has only a part that differs between platforms.
      "no-restricted-globals": [
        "error",
        "document",
        "Intl",
        "localStorage",
        "navigator",
        "window",
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `${WORKLET_FILE} :function AssignmentPattern[right.type='Identifier']`,
          message: "A worklet does not capture a default parameter's value.",
        },
        {
          selector: `${WORKLET_FILE} > VariableDeclaration[kind!='const']`,
          message: "A worklet receives a copy of a module-level variable.",
        },
        {
          selector:
            "MemberExpression > Identifier[name=/^(toSorted|toLocaleString|toLocaleDateString)$/]",
          message:
            "Hermes lacks toSorted, and its locale formats differ between platforms.",
        },
        {
          selector:
            "Property > Identifier.key[name=/^(fontWeight|fontStyle)$/]",
          message:
            "Android drops a bundled font that is given a weight or a style.",
        },
        {
          selector:
            "Property > Identifier.key[name=/^(backgroundImage|gridTemplateColumns|textShadow|touchAction|transition|whiteSpace|wordBreak)$/]",
          message: "This style exists only in the browser.",
        },
        {
          selector:
            "JSXOpeningElement[name.name=/^(Animated)?Pressable$/]:not(:has(JSXAttribute[name.name='android_disableSound']))",
          message:
            "Set android_disableSound: Android's own click ignores the Sound setting.",
        },
        {
          selector:
            "JSXOpeningElement:has(> JSXAttribute[name.name='onStartShouldSetResponder']) > JSXAttribute[name.name='aria-disabled']",
          message:
            "Android drops touches on a disabled view, and a render can lag the game; disable a child.",
        },
        {
          selector:
            ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=' ']",
          message: "A phone throws on a string outside a Text.",
        },
        {
          selector:
            "Property[key.name='animationFillMode'][value.value='forwards']",
          message:
            'Use "both": without a backwards fill, Android shows the base style for a frame.',
        },
        {
          selector: "JSXOpeningElement > JSXIdentifier[name='Modal']",
          message:
            "Gestures do not reach a native modal on Android; pass a Dialog to Screen.",
        },
        {
          selector:
            "CallExpression[callee.property.name='createAnimatedComponent'] > Identifier[name='G']",
          message:
            "The native G has only a matrix prop; animate a View or a path.",
        },
      ],
    },
  },
  {
    files: ["src/games/**", "src/engine/**"],
    rules: {
      "no-restricted-imports": ["error", "expo-router", "react-redux"],
      "no-restricted-properties": [
        "error",
        { object: "Math", property: "random" },
        { object: "Date", property: "now" },
      ],
    },
  },
  {
    // A worklet captures its closure at its definition, so order matters.
    files: ["src/games/**/[a-z]*.js", "src/engine/**/[a-z]*.js"],
    rules: { "no-use-before-define": "error" },
  },
  {
    files: ["*.js", "**/*.config.js", "{bench,e2e,scripts,test}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
  {
    // Playwright fixtures destructure their dependencies and call `use`.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
]);
