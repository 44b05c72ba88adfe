import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.screens.ts',
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'spanish-small', use: { locale: 'es-US', viewport: { width: 360, height: 640 } } },
    { name: 'large-text', metadata: { fontScale: 2 } },
  ],
});
