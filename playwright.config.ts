import { defineConfig } from "@playwright/test";

import { EXPORT_DIRECTORIES, PORTS, URLS } from "./e2e/support/addresses";
import { LAUNCH_OPTIONS } from "./e2e/support/chromium";

const exportServers = (["dev", "desktop"] as const).map((entry) => ({
  command: `serve ${EXPORT_DIRECTORIES[entry]} --listen tcp://localhost:${PORTS[entry]} --no-clipboard`,
  port: PORTS[entry],
  env: { NO_UPDATE_CHECK: "1" },
}));

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/e2e/results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The report lists a test that needed the retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 45_000,
  },
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.ts" },
  ],
  webServer: [...exportServers, { command: "tsx e2e/startApi.ts", url: `${URLS.api}/health` }],
});
