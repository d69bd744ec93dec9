import { chromiumPath } from './chromiumPath.js';

/** @type {import('@playwright/test').LaunchOptions} */
export const launchOptions = { executablePath: chromiumPath, args: ['--disable-quic'] };
