import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 5173;

export default defineConfig({
  fullyParallel: true,
  timeout: 600_000,
  reporter: "list",
  projects: [
    { name: "browser", testDir: "__tests__/e2e" },
    { name: "picture", testDir: "dev/scripts", testMatch: "picture.ts" },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 1000, height: 900 },
    deviceScaleFactor: 2,
    timezoneId: "UTC",
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
    // Vite allows one server a project, and needs a signal to give up its lock.
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
  },
});
