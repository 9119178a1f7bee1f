import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
  SMTP_PORT,
} from "./support/environment";

const PYTHON = `"${PYTHON_PATH}" -m`;
const PROCESS_OPTIONS = { cwd: ROOT_DIRECTORY, env: SERVER_ENVIRONMENT, timeout: 600_000 };

export default defineConfig({
  // The tests share one database, which each of them restores to the seed.
  workers: 1,
  globalSetup: "./support/globalSetup.ts",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: process.env.CI !== undefined,
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    // Without a GPU, Chromium would emulate one, which is slower than its software renderer.
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    viewport: { width: 390, height: 844 },
    locale: "pt-BR",
    // Far from Brasília, so that a date read in the device's time zone would be wrong.
    timezoneId: "Pacific/Honolulu",
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "tests" },
    { name: "screenshots-light", testDir: "screenshots", use: { deviceScaleFactor: 2 } },
    { name: "screenshots-dark", testDir: "screenshots", use: { deviceScaleFactor: 2, colorScheme: "dark" } },
    {
      name: "screenshots-small",
      testDir: "screenshots",
      use: { deviceScaleFactor: 2, locale: "en", viewport: { width: 320, height: 640 } },
    },
  ],
  webServer: [
    {
      ...PROCESS_OPTIONS,
      name: "api",
      command: `${PYTHON} dev.prepare_database --reset && ${PYTHON} gunicorn dev.api:app --worker-class gevent --no-control-socket --log-level warning --bind 127.0.0.1:${API_PORT}`,
      url: `${API_URL}/health`,
    },
    { ...PROCESS_OPTIONS, name: "smtp", command: `${PYTHON} dev.smtp_sink`, port: SMTP_PORT },
    {
      ...PROCESS_OPTIONS,
      name: "worker",
      command: `${PYTHON} celery --app cotalume.worker worker --pool solo`,
      // CI runs as root in a container, which Celery warns about.
      env: { ...SERVER_ENVIRONMENT, PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges" },
      wait: { stdout: /\[queues\]/ },
    },
    {
      ...PROCESS_OPTIONS,
      name: "preview",
      command: `npm exec --workspace dev/preview -- expo export --no-minify && ${PYTHON} http.server --bind 127.0.0.1 --directory dev/preview/dist ${PREVIEW_PORT} 2>&1`,
      port: PREVIEW_PORT,
    },
  ],
});
