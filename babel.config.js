module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Jest has no native import(); loadPlayfield needs it compiled to require().
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
