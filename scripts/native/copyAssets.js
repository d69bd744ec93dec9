// Gradle and Xcode run this during every build, to put the dictionary and the font into the app.
import { parseArgs } from 'node:util';
import { fileURLToPath } from 'node:url';
import { copyAppAssets } from './appAssets.js';

const { platform, configuration, to } = parseArgs({
  options: {
    platform: { type: 'string' },
    configuration: { type: 'string' },
    to: { type: 'string' },
  },
}).values;

try {
  if ((platform !== 'android' && platform !== 'ios') || !configuration || !to) {
    throw new Error('Usage: copyAssets.js --platform android|ios --configuration NAME --to FOLDER');
  }
  const root = fileURLToPath(new URL('../..', import.meta.url));
  copyAppAssets({ root, platform, configuration, to });
} catch (error) {
  // Xcode shows a line with this prefix as the reason for the failed build.
  console.error(`error: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
