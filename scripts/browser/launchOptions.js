import { programPath } from './programPath.js';

/**
 * With no `CHROMIUM` and none on PATH, Playwright uses the browser that it installs.
 * @type {import('@playwright/test').LaunchOptions}
 */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? programPath('chromium'),
  args: ['--disable-quic'],
};
