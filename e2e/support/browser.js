import { execSync } from 'node:child_process';

/** How to launch the machine's own Chromium: CHROMIUM, or the one on PATH. It gets a fake camera and microphone. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic', '--ignore-certificate-errors', '--use-fake-device-for-media-stream'],
};

/** A phone that is far from the site, so that a time shown in the wrong zone is noticed. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
  ignoreHTTPSErrors: true,
  serviceWorkers: 'block',
};
