const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

// The tests work out dates in the same zone as the page.
process.env.TZ = 'UTC';

const PORT = Number(process.env.PORT ?? 4183);

module.exports = defineConfig({
  outputDir: 'out/browser',
  reporter: 'list',
  fullyParallel: true,
  // Most of a test's time is spent waiting for animations.
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // Only stops a hung test: the longest takes a minute on a busy machine.
  timeout: 240_000,
  projects: [
    { name: 'checks', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.js' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: {
      // Emulating a GPU costs more than drawing without one.
      args: ['--disable-gpu'],
      executablePath:
        process.env.CHROMIUM ?? String(execSync('command -v chromium')).trim(),
    },
  },
  webServer: {
    command: `npm run web:build && npx vite preview --config preview/vite.config.mjs --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300_000,
  },
});
