import { defineConfig } from "vite";

// Libraries ship their browser code as *.web.* files. The app has none.
const plain = [".mjs", ".js", ".ts", ".tsx"];
const extensions = [
  ...plain.map((ending) => `.web${ending}`),
  ...plain,
  ".json",
];

export default defineConfig(({ mode }) => ({
  root: `${import.meta.dirname}/preview`,
  publicDir: "../../android/app/src/main/assets",
  server: { host: "127.0.0.1" },
  define: { __DEV__: mode === "development", global: "globalThis" },
  resolve: { alias: { "react-native": "react-native-web" }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
}));
