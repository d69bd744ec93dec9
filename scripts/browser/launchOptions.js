import { chromiumPath } from '../chromium.js';

/** @type {import('@playwright/test').LaunchOptions} */
export const launchOptions = { executablePath: chromiumPath, args: ['--disable-quic'] };
