const UNCOMPILED_PACKAGES = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "nanoevents",
  "standard-navigation",
];

module.exports = {
  preset: "@react-native/jest-preset",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  testMatch: ["<rootDir>/__tests__/**/*.test.{ts,tsx}"],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join("|")})/)`,
  ],
  // As on a watch with its screen off, no JS timer fires unless a test says so.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ["nextTick", "queueMicrotask"],
  },
  // The first test of a file waits for Babel to compile React Native.
  testTimeout: 120_000,
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!src/core/platform/native/**"],
  coverageReporters: ["text-summary", "html"],
  coverageThreshold: {
    global: { branches: 90, functions: 95, lines: 95, statements: 95 },
  },
};
