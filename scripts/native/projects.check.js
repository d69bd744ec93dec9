// Facts that the two phone projects must share with the app and with each other.
import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { SaxesParser } from 'saxes';
import { FONT_FILE } from './appAssets.js';
import { found, read, readJson } from './checkTools.js';

const MAIN = 'android/app/src/main';
const CATALOG = 'ios/Kotoba/Images.xcassets';

const gradle = read('android/app/build.gradle');
const manifest = read(`${MAIN}/AndroidManifest.xml`);
const xcode = read('ios/Kotoba.xcodeproj/project.pbxproj');
const plist = read('ios/Kotoba/Info.plist');
const androidXml = globSync('android/app/src/**/*.xml');
const app = readJson('app.json');

/** @param {string} key */
const plistValue = (key) =>
  found(plist, new RegExp(`<key>${key}</key>\\s*(?:<array>\\s*)?(.*)`))[0];

test('every XML file is well formed', () => {
  const iosXml = globSync('ios/Kotoba*/**/*.{plist,storyboard,xcprivacy,xcscheme}');
  for (const fileName of [...androidXml, ...iosXml]) {
    assert.doesNotThrow(() =>
      new SaxesParser({ xmlns: true, fileName }).write(read(fileName)).close(),
    );
  }
});

test('both projects start the component that index.js registers', () => {
  const starters = [
    'index.js',
    `${MAIN}/java/app/kotobanote/MainActivity.kt`,
    'ios/Kotoba/SceneDelegate.swift',
  ];
  for (const path of starters) assert.match(read(path), new RegExp(`["']${app.name}["']`), path);
});

test('both projects have the same name, id and version', () => {
  assert.deepEqual(found(read(`${MAIN}/res/values/strings.xml`), /"app_name">(.*)</), [
    app.displayName,
  ]);
  assert.equal(plistValue('CFBundleDisplayName'), `<string>${app.displayName}</string>`);
  const [id] = found(gradle, /applicationId "(.*)"/);
  assert.deepEqual(found(xcode, /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]*)/), [id, id]);
  const { version } = readJson('package.json');
  assert.deepEqual(found(gradle, /versionName "(.*)"/), [version]);
  assert.deepEqual(found(xcode, /MARKETING_VERSION = (.*);/), [version, version]);
  const [build] = found(gradle, /versionCode (\d+)/);
  assert.deepEqual(found(xcode, /CURRENT_PROJECT_VERSION = (.*);/), [build, build]);
});

test('every Android resource that is named exists', () => {
  const values = androidXml
    .filter((path) => /values/.test(path))
    .map(read)
    .join('');
  const references = androidXml.flatMap((path) => found(read(path), /[">]@(\w+\/\w+)/));
  // AppCompat supplies the resources whose names start with abc_.
  for (const reference of references.filter((name) => !name.includes('/abc_'))) {
    const [type, name] = reference.split('/');
    const isFile = globSync(`${MAIN}/res/${type}*/${name}.*`).length > 0;
    assert.ok(isFile || values.includes(`<${type} name="${name}"`), `@${reference}`);
  }
});

test('every object and picture that the Xcode project names exists', () => {
  const defined = found(xcode, /\n\t\t([0-9A-F]{24})\b.* = \{/);
  assert.deepEqual(
    found(xcode, /\b([0-9A-F]{24})\b/).filter((id) => !defined.includes(id)),
    [],
  );
  const pictures = globSync(`${CATALOG}/*/Contents.json`).flatMap((path) =>
    found(read(path), /"filename": "(.*)"/).map((name) => join(dirname(path), name)),
  );
  const sources = found(xcode, /path = (Kotoba\/.*?);/).map((path) => `ios/${path}`);
  for (const path of [...pictures, ...sources]) assert.ok(existsSync(path), path);
});

test('the iOS icon has no alpha channel, which the App Store refuses', () => {
  const [COLOUR_TYPE_AT, RGB] = [25, 2];
  assert.equal(readFileSync(`${CATALOG}/AppIcon.appiconset/icon.png`)[COLOUR_TYPE_AT], RGB);
});

test('both builds copy the dictionary and the font', () => {
  for (const project of [gradle, xcode]) assert.match(project, /scripts\/native\/copyAssets\.js/);
  assert.equal(plistValue('UIAppFonts'), `<string>${FONT_FILE}</string>`);
});

test("both launch screens have the theme's backgrounds", () => {
  const android = ['values', 'values-night'].flatMap((folder) =>
    found(read(`${MAIN}/res/${folder}/colors.xml`), /"paper">(.*)</),
  );
  const ios = readJson(`${CATALOG}/Paper.colorset/Contents.json`).colors.map(
    (/** @type {any} */ { color: { components: c } }) =>
      `#${c.red}${c.green}${c.blue}`.replaceAll('0x', ''),
  );
  const theme = found(read('src/context/theme/theme.js'), /\bbackground: '(#\w+)'/);
  assert.deepEqual(android, theme);
  assert.deepEqual(ios, theme);
});

test('both projects turn to landscape, and Android does so without a restart', () => {
  const lists = found(plist, /<key>UISupportedInterfaceOrientations.*\s*<array>([^]*?)<\/array>/);
  assert.equal(lists.length, 2);
  for (const list of lists) {
    for (const way of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
      assert.ok(list.includes(`UIInterfaceOrientation${way}<`), way);
    }
  }
  assert.doesNotMatch(manifest, /screenOrientation/);
  const handled = found(manifest, /configChanges="(.*)"/)[0].split('|');
  for (const change of ['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']) {
    assert.ok(handled.includes(change), change);
  }
});

test('Android can see speech engines', () => {
  assert.match(manifest, /<queries>[^]*TTS_SERVICE[^]*<\/queries>/);
});

test('backups take learner data and settings, and leave out the dictionary', () => {
  assert.match(manifest, /allowBackup="true"/);
  const [contentFile] = found(read('src/platform/sqlite.js'), /CONTENT_FILE = '(.*)'/);
  const rules = found(manifest, /"@(xml\/\w+)"/)
    .map((name) => read(`${MAIN}/res/${name}.xml`))
    .join('');
  const sections = found(rules, /<(?:full-backup-content|cloud-backup|device-transfer)>([^]*?)<\//);
  assert.equal(sections.length, 3);
  for (const section of sections) {
    assert.match(section, /<include domain="database" path="\."/);
    const excluded = found(section, /<exclude domain="database" path="(.*)"/);
    assert.deepEqual(excluded, [contentFile, `${contentFile}.part`]);
  }
  assert.equal(plistValue('RCTAsyncStorageExcludeFromBackup'), '<false/>');
});

test('nothing is signed with a key from the repository, and no release with the debug key', () => {
  assert.doesNotMatch(gradle, /signingConfigs\.debug|debug\.keystore/);
  assert.deepEqual(globSync('android/app/*.{keystore,jks}'), []);
});
