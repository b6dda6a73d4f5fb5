module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Jest has no native import(); React.lazy needs it compiled to require().
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
