const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

// A layer imports only the layers after it. Route types are open to all.
const LAYERS = [
  "app",
  "navigation",
  "features",
  "ui",
  "atoms",
  "core",
  "models",
];

const noDevImports = {
  regex: "^\\.+/(.*/)?dev/",
  message: "The app must build with dev/ deleted.",
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

const layerRules = LAYERS.map((layer, index) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      noDevImports,
      ...LAYERS.slice(0, index).map((above) => ({
        regex: `^(\\.\\./)+(?!navigation/types$)${above}/`,
        message: `${layer}/ lies below ${above}/.`,
      })),
    ],
  ),
);

module.exports = [
  { ignores: ["**/build/**", "coverage/**", "test-results/**"] },
  ...reactNativeConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
    },
  },
  restrictImports(["index.js"], [noDevImports]),
  ...layerRules,
];
