import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { copyAppAssets } from './appAssets.js';

let root, to;
beforeEach(() => {
  root = fs.mkdtempSync(join(tmpdir(), 'kotoba-assets-'));
  to = join(root, 'app');
  fs.mkdirSync(join(root, 'build'));
  fs.symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
});
afterEach(() => fs.rmSync(root, { recursive: true }));

function buildContent(kind) {
  fs.writeFileSync(join(root, 'build/content.db'), `${kind} dictionary`);
  fs.writeFileSync(join(root, 'build/content.json'), JSON.stringify({ kind }));
}

describe.each([
  ['android', 'debug', 'release', 'fonts/NotoSansJP-Regular.ttf'],
  ['ios', 'Debug', 'Release', 'NotoSansJP-Regular.ttf'],
])('for %s', (platform, debug, release, fontPath) => {
  const copy = (configuration) => copyAppAssets({ root, platform, configuration, to });
  const copiedDictionary = () => fs.readFileSync(join(to, 'content.db'), 'utf8');

  test('a release gets the full dictionary, and a font that is named as its file is', () => {
    buildContent('full');
    copy(release);
    expect(copiedDictionary()).toBe('full dictionary');
    const postScriptName = Buffer.from('NotoSansJP-Regular', 'utf16le').swap16();
    expect(fs.readFileSync(join(to, fontPath)).includes(postScriptName)).toBe(true);
  });

  test('a debug build takes the starter dictionary', () => {
    buildContent('starter');
    copy(debug);
    expect(copiedDictionary()).toBe('starter dictionary');
  });

  test('a release refuses the starter dictionary', () => {
    buildContent('starter');
    expect(() => copy(release)).toThrow(/needs the full dictionary/);
    expect(fs.existsSync(to)).toBe(false);
  });

  test('with no dictionary the error says how to build one', () => {
    expect(() => copy(debug)).toThrow(/npm run content/);
  });
});
