import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/browser.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: process.env.CI ? 2 : 1,
  use: { launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
