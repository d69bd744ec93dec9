import { copyFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const FONT =
  'node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
// Android finds a font by its file name and iOS by its PostScript name, so the two are made equal.
export const FONT_FILE = 'NotoSansJP-Regular.ttf';
const FONT_FOLDERS = { android: 'fonts', ios: '.' };

/**
 * Copies the dictionary and the font into a phone app's assets.
 * @param {object} build
 * @param {string} build.root The repository.
 * @param {'android' | 'ios'} build.platform
 * @param {string} build.configuration Gradle's build type or Xcode's configuration.
 * @param {string} build.to
 */
export function copyAppAssets({ root, platform, configuration, to }) {
  const database = join(root, 'build/content.db');
  const manifest = join(root, 'build/content.json');
  if (!existsSync(database) || !existsSync(manifest)) {
    throw new Error('There is no dictionary yet. Run `npm run content`, then build again.');
  }
  const { kind } = JSON.parse(readFileSync(manifest, 'utf8'));
  if (kind !== 'full' && !/debug/i.test(configuration)) {
    throw new Error(
      'A release needs the full dictionary, and build/content.db is the starter. ' +
        'Run `npm run content` with the sources in reach, then build again.',
    );
  }
  const fontFolder = join(to, FONT_FOLDERS[platform]);
  mkdirSync(fontFolder, { recursive: true });
  copyFileSync(join(root, FONT), join(fontFolder, FONT_FILE));
  copyFileSync(database, join(to, 'content.db'));
}
