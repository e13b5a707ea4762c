import { defineConfig } from "@playwright/test";
import { launchOptions, phone } from "./e2e/support/browser";

const port = process.env.WEB_PORT || "4173";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: { ...phone, baseURL, launchOptions, screenshot: "only-on-failure" },
  webServer: {
    command: "node scripts/serve.mjs",
    env: { WEB_PORT: port },
    url: baseURL,
  },
});
