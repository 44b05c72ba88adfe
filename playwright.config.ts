import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, DATABASE_URL, PREVIEW_PORT, REDIS_URL } from './e2e/support/environment';

const LISTEN_ADDRESS = `127.0.0.1:${API_PORT}`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: [
    {
      command: 'go -C server run ./dev -reset',
      env: { LISTEN_ADDRESS, DATABASE_URL, REDIS_URL, REDIS_NAMESPACE: `dutyline_e2e_${API_PORT}` },
      url: `http://${LISTEN_ADDRESS}/health`,
      // A cold Go build takes minutes on a small machine.
      timeout: 600_000,
    },
    {
      command: 'vite build -c dev/vite.config.mts -l error && vite preview -c dev/vite.config.mts',
      env: { LISTEN_ADDRESS, PREVIEW_PORT: String(PREVIEW_PORT) },
      port: PREVIEW_PORT,
      timeout: 300_000,
    },
  ],
});
