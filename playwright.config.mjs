import { defineConfig } from '@playwright/test';

import {
  API_URL,
  findChromium,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  STAND_IN_PORT,
} from './e2e/environment.mjs';

const IS_CI = Boolean(process.env.CI);
// A CI machine can be slow or shared.
const STEP_TIMEOUT_MS = IS_CI ? 60_000 : 20_000;
const PYTHON = 'poetry -C server run python';
const VITE_OPTIONS = '--config dev/preview/vite.config.mjs';

// Playwright starts these in order, each once the previous one answers.
const SERVERS = [
  { command: `${PYTHON} -m dev.stand_ins`, port: STAND_IN_PORT },
  {
    command: [
      `${PYTHON} -m dev.prepare --reset --no-seed`,
      'mkdir -p test-results',
      'npx concurrently --kill-others npm:start:api npm:start:worker > test-results/server.log',
    ].join(' && '),
    url: `${API_URL}/health`,
  },
  {
    command: [
      `npx vite build ${VITE_OPTIONS} --logLevel error`,
      `npx vite preview ${VITE_OPTIONS} --logLevel silent`,
    ].join(' && '),
    url: PREVIEW_URL,
  },
];

export default defineConfig({
  // The tests share the server's dev clock.
  workers: 1,
  timeout: 8 * STEP_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  forbidOnly: IS_CI,
  // The report lists a test that passes only on its retry as flaky.
  retries: IS_CI ? 1 : 0,
  maxFailures: IS_CI ? 5 : 0,
  reporter: 'list',
  use: {
    actionTimeout: STEP_TIMEOUT_MS,
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.mjs' },
    { name: 'benchmarks', testDir: 'e2e', testMatch: '*.benchmark.mjs', timeout: 900_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenarios.mjs',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: SERVERS.map(server => ({
    ...server,
    env: SERVER_ENVIRONMENT,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    timeout: 600_000,
  })),
});
