module.exports = {
  presets: ["module:@react-native/babel-preset"],
  env: {
    // Metro drops no unused code; this keeps Paper's unused components out.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
