// What the native libraries bring into the app, read from their source as installed and patched.
import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { found, nativeLibraries, REACT_NATIVE, read, run } from './checkTools.js';

/** docs/phones.md gives the reason for each. */
const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];

/** WorkManager comes from Maven with the reminders' library, so its manifest is not at hand. */
const WORK_MANAGER_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];

/** The calls for which Apple wants a reason in the privacy manifest, by category. */
const NEEDS_A_REASON = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace: /SystemFreeSize|FileSystemSize|volume(Available|Total)Capacity|statv?fs\(/i,
  FileTimestamp: /(file|content)ModificationDate|creationDate|\b[fl]?stat\(|getattrlist/i,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
};

/** The frameworks that the App Store refuses without a purpose string, even if they go unused. */
const NEEDS_A_PURPOSE = {
  Camera: /AVCaptureDevice/,
  LocationWhenInUse: /CLLocationManager/,
  Microphone: /AVAudioRecorder/,
  PhotoLibrary: /PHAsset|PHPhotoLibrary/,
};

const { dependencies } = JSON.parse(
  run(process.execPath, [`${REACT_NATIVE}/cli.js`, 'config']).stdout,
);

/** @param {string} pattern */
const androidFiles = (pattern) =>
  nativeLibraries.flatMap((name) =>
    globSync(join(dependencies[name].platforms.android.sourceDir, pattern)),
  );

const iosSource = nativeLibraries
  .flatMap((name) => globSync(`node_modules/${name}/{,platforms/}{ios,apple}/**/*.{m,mm,swift}`))
  .map(read)
  .join('\n');

/** @param {string} manifest */
function permissionsIn(manifest) {
  /** @type {{ name: string, isRemoved: boolean }[]} */
  const permissions = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (!name.startsWith('uses-permission')) return;
    permissions.push({
      name: attributes['android:name'].replace('android.permission.', ''),
      isRemoved: attributes['tools:node'] === 'remove',
    });
  });
  parser.write(manifest).close();
  return permissions;
}

test("an Android release has the stated permissions and no others, with the libraries' merged in", () => {
  const own = permissionsIn(read('android/app/src/main/AndroidManifest.xml'));
  const manifests = [
    ...androidFiles('src/main/AndroidManifest*.xml').map(read),
    ...androidFiles('libs/**/*.aar').map((path) =>
      strFromU8(unzipSync(readFileSync(path))['AndroidManifest.xml']),
    ),
  ];
  const merged = new Set(WORK_MANAGER_PERMISSIONS);
  for (const { name } of [...own, ...manifests.flatMap(permissionsIn)]) merged.add(name);
  // The manifest merger takes a library that writes to shared storage to read it too.
  if (merged.has('WRITE_EXTERNAL_STORAGE')) merged.add('READ_EXTERNAL_STORAGE');
  for (const { name, isRemoved } of own) if (isRemoved) merged.delete(name);
  assert.deepEqual([...merged].sort(), PERMISSIONS);
});

test('every class of React Native that a library imports on Android still exists', () => {
  const imports = androidFiles('**/*.{java,kt}').flatMap((path) =>
    found(read(path), /\nimport (?:static )?(com\.facebook\.react(?:\.[a-z]\w*)*\.[A-Z]\w+)/),
  );
  assert.notDeepEqual(imports, []);
  const missing = [...new Set(imports)].filter((name) => {
    // Codegen writes these.
    if (name.includes('.viewmanagers.')) return false;
    const path = `${REACT_NATIVE}/ReactAndroid/src/main/java/${name.replaceAll('.', '/')}`;
    const declaration = new RegExp(`(class|interface|object) ${name.split('.').at(-1)}\\b`);
    const neighbours = existsSync(dirname(path)) ? globSync(`${dirname(path)}/*.{java,kt}`) : [];
    return !neighbours.some((file) => declaration.test(read(file)));
  });
  assert.deepEqual(missing, []);
});

test("the reminders' core comes from its own folder alone, at the version that is there", () => {
  const folder = 'node_modules/@notifee/react-native/android';
  const gradle = read(`${folder}/build.gradle`);
  const [version] = found(gradle, /group: 'app\.notifee', name:'core', version: '(.*)'/);
  assert.ok(existsSync(`${folder}/libs/app/notifee/core/${version}/core-${version}.aar`), version);
  assert.match(gradle, /exclusiveContent \{[^]*android\/libs"[^]*includeGroup "app\.notifee"/);
});

test('the privacy manifest gives a reason for each such call in a library, and collects nothing', () => {
  const manifest = read('ios/Kotoba/PrivacyInfo.xcprivacy');
  const declared = found(manifest, /NSPrivacyAccessedAPICategory(\w+)/);
  for (const [category, calls] of Object.entries(NEEDS_A_REASON)) {
    assert.ok(declared.includes(category) || !calls.test(iosSource), category);
  }
  assert.match(manifest, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  assert.match(manifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('iOS has a purpose string for each framework that needs one, and no others', () => {
  assert.deepEqual(
    found(read('ios/Kotoba/Info.plist'), /<key>NS(\w+)UsageDescription/).sort(),
    Object.entries(NEEDS_A_PURPOSE).flatMap(([name, use]) => (use.test(iosSource) ? name : [])),
  );
});

test('on iOS a paused podcast is told to resume, however speech ends', () => {
  const source = read('node_modules/react-native-tts/ios/TextToSpeech/TextToSpeech.m');
  assert.deepEqual(found(source, /did(\w+)SpeechUtterance.*\s*\{\s*\[self handBackAudio\]/), [
    'Finish',
    'Cancel',
  ]);
  assert.match(source, /handBackAudio\n[^}]*setActive:NO[^}]*NotifyOthersOnDeactivation/);
});
