// Finds calls from worklets to module-level functions that are not worklets.
// It reads the source, so it also covers components that no test renders.
import { readFileSync } from "node:fs";
import path from "node:path";

import { parseSync, traverse } from "@babel/core";

const WORKLET_PACKAGES = ["react-native-reanimated", "react-native-worklets"];
const WORKLET_HOOK_PATTERN =
  /^use(AnimatedStyle|AnimatedProps|AnimatedReaction|DerivedValue|FrameCallback)$/;
const GESTURE_CALLBACK_PATTERN =
  /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

const parseProgram = (sourceText) => {
  const ast = parseSync(sourceText, {
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ["jsx"] },
  });
  let programPath;
  traverse(ast, {
    Program: (nodePath) => {
      programPath = nodePath;
    },
  });
  return programPath;
};

const hasDirective = (block) =>
  Boolean(block?.directives?.some(({ value }) => value.value === "worklet"));

/** Returns whether the Babel plugin turns the function at `functionPath` into a worklet. */
const isWorklet = (functionPath) => {
  const { callee } = functionPath.parent;
  return (
    hasDirective(functionPath.node.body) ||
    hasDirective(functionPath.scope.getProgramParent().block) ||
    WORKLET_HOOK_PATTERN.test(callee?.name) ||
    GESTURE_CALLBACK_PATTERN.test(callee?.property?.name)
  );
};

const isWorkletBinding = (binding, file) => {
  if (!binding.path.isImportSpecifier()) {
    const valuePath = binding.path.get("init");
    return Boolean(valuePath.isFunction?.() && isWorklet(valuePath));
  }
  const source = binding.path.parent.source.value;
  if (!source.startsWith(".")) {
    return WORKLET_PACKAGES.includes(source);
  }
  const importedFile = require.resolve(
    path.resolve(path.dirname(file), source)
  );
  const { scope } = parseProgram(readFileSync(importedFile, "utf8"));
  const importedName = binding.path.node.imported.name;
  return isWorkletBinding(scope.getBinding(importedName), importedFile);
};

/** Lists "file: name" for each such call in `sourceText`, the content of `file`. */
export const listNonWorkletCalls = (file, sourceText) => {
  const calls = [];
  parseProgram(sourceText).traverse({
    CallExpression: (callPath) => {
      const { name } = callPath.node.callee;
      const binding = name && callPath.scope.getBinding(name);
      const workletPath = callPath.findParent(
        (parentPath) => parentPath.isFunction() && isWorklet(parentPath)
      );
      if (
        workletPath &&
        binding?.scope.path.isProgram() &&
        !isWorkletBinding(binding, file)
      ) {
        calls.push(`${file}: ${name}`);
      }
    },
  });
  return calls;
};
