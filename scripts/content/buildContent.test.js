import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { buildContent } from './buildContent.js';
import { buildPaths } from './buildFolder.js';
import { makeSources, TINY_COURSE, TINY_JMDICT } from '../../testing/content/makeSources.js';
import { zipDrawings } from '../screens/modelCharacters.js';
import { scratchFolder } from '../../testing/content/scratchFolder.js';
import {
  JMDICT_FILE,
  KANJI_LEVELS_FILE,
  KANJIDIC_FILE,
  KANJIVG_FILE,
  WORD_COUNTS_FILE,
} from './sources/catalogue.js';
import { downloadSources } from './sources/downloadSources.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

let published, cache, outDir, contentDir, sources, server, requests, mishaps, said;

beforeEach(async () => {
  [published, cache, outDir, contentDir] = Array.from({ length: 4 }, scratch.next);
  fs.cpSync(TINY_COURSE, contentDir, { recursive: true });
  [requests, mishaps] = [[], {}];
  server = createServer((request, response) => {
    const name = request.url.slice(1);
    const bytes = fs.readFileSync(join(published, name));
    requests.push(name);
    if (mishaps[name]) mishaps[name](response, bytes);
    else response.end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  sources = makeSources(published, { host: `http://127.0.0.1:${server.address().port}` });
});

function stopServer() {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
}
afterEach(stopServer);

function build(origin, options) {
  said = '';
  const report = (line) => (said += `${line}\n`);
  return buildContent({ outDir, contentDir, sources, origin, report, ...options });
}
const buildFromFolder = (options) => build({ dir: published, download: false }, options);
const buildByDownload = (options) => build({ dir: cache, download: true }, options);
const database = () => fs.readFileSync(buildPaths(outDir).database);
const manifest = () => JSON.parse(fs.readFileSync(buildPaths(outDir).manifest, 'utf8'));
const publish = (name, bytes) => fs.writeFileSync(join(published, name), bytes);
const updateJmdict = () => publish(JMDICT_FILE, gzipSync(TINY_JMDICT.replace('spicy', 'fiery')));
const editCourse = () => {
  const path = join(contentDir, 'n5/01-first-words.tsv');
  fs.writeFileSync(path, fs.readFileSync(path, 'utf8').replace('First words', 'Early words'));
};

const firstHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.5));
const BAD_FILES = [
  ['a truncated JMdict', JMDICT_FILE, firstHalf, 'cut short'],
  ['a 242-byte JMdict', JMDICT_FILE, () => Buffer.alloc(242), 'only 242 bytes'],
  ['a web page for JMdict', JMDICT_FILE, () => '<p>Back soon</p>'.repeat(99), 'not gzipped'],
  ['XML that stops early', JMDICT_FILE, () => gzipSync(TINY_JMDICT.slice(0, -20)), 'cut short'],
  [
    'a JMdict with few entries',
    JMDICT_FILE,
    () => gzipSync(TINY_JMDICT.replace(/<entry><ent_seq>3000002[^]*<\/entry>/, '')),
    'only 1 entries',
  ],
  ['a changed list', 'n4.csv', (bytes) => `${bytes}3000009,あ,,ah\n`, 'SHA-256'],
  ['truncated word counts', WORD_COUNTS_FILE, firstHalf, 'SHA-256'],
  ['a truncated KANJIDIC2', KANJIDIC_FILE, firstHalf, 'cut short'],
  ['a truncated KanjiVG', KANJIVG_FILE, firstHalf, 'cut short'],
  ['other drawings', KANJIVG_FILE, () => zipDrawings({}, { 一: ['M9 50L99 50'] }), 'SHA-256'],
  ['changed kanji levels', KANJI_LEVELS_FILE, (bytes) => `${bytes}一,5\n`, 'SHA-256'],
];
const spoil = (name, change) => publish(name, change(fs.readFileSync(join(published, name))));

describe('from a folder', () => {
  test('writes a manifest that describes the database', async () => {
    await buildFromFolder();
    expect(manifest()).toEqual({
      version: expect.stringMatching(/^[0-9a-f]{12}$/),
      kind: 'full',
      bytes: database().length,
    });
  });

  test('writes no WAL file, which a phone could not open from its package', async () => {
    await buildFromFolder();
    expect([...database().subarray(18, 20)]).toEqual([1, 1]);
  });

  test('gives the same bytes for the same sources, and a new version for others', async () => {
    await buildFromFolder();
    const [bytes, { version }] = [database(), manifest()];
    await buildFromFolder();
    expect(said).toContain('Wrote');
    expect(database().equals(bytes)).toBe(true);
    updateJmdict();
    await buildFromFolder();
    expect(manifest().version).not.toBe(version);
  });

  test.each(BAD_FILES)('names %s and keeps the last database', async (_, name, change, why) => {
    await buildFromFolder();
    const [bytes, files] = [database(), fs.readdirSync(outDir)];
    spoil(name, change);
    await expect(buildFromFolder()).rejects.toThrow(new RegExp(`${name}: .*${why}`));
    expect(database().equals(bytes)).toBe(true);
    expect(fs.readdirSync(outDir)).toEqual(files);
  });

  test('clears away the draft of an interrupted build, but not that of a running one', async () => {
    const drafts = ['old', 'new'].map((name) => join(outDir, `content.db.${name}.tmp`));
    for (const draft of drafts) fs.writeFileSync(draft, '');
    fs.utimesSync(drafts[0], 0, 0);
    await buildFromFolder();
    expect(drafts.map(fs.existsSync)).toEqual([false, true]);
  });

  test('takes the same drawings however they are zipped', async () => {
    publish(KANJIVG_FILE, zipDrawings({ level: 0 }));
    await buildFromFolder();
    expect(manifest().kind).toBe('full');
  });

  test('names every missing file', async () => {
    for (const name of ['n1.csv', 'n2.csv']) fs.rmSync(join(published, name));
    await expect(buildFromFolder()).rejects.toThrow(/n2.csv: .*missing.*\n.*n1.csv: .*missing/);
  });
});

describe('only if stale', () => {
  beforeEach(() => buildFromFolder());

  test('leaves a current build alone', async () => {
    const { ino } = fs.statSync(buildPaths(outDir).database);
    await buildFromFolder({ ifStale: true });
    expect(said).toContain('up to date');
    expect(fs.statSync(buildPaths(outDir).database).ino).toBe(ino);
  });

  test.each([
    ['JMdict changed', updateJmdict],
    ['the course changed', editCourse],
    [
      'a file came to a new folder',
      () => fs.cpSync(join(contentDir, 'n4'), join(contentDir, 'later'), { recursive: true }),
    ],
    ['the database was cut short', () => fs.truncateSync(buildPaths(outDir).database, 5000)],
    ['the manifest is gone', () => fs.rmSync(buildPaths(outDir).manifest)],
    ['the starter took its place', () => build(null)],
  ])('builds again after %s', async (_, change) => {
    await change();
    await buildFromFolder({ ifStale: true });
    expect(said).toContain('Wrote');
    expect(manifest()).toMatchObject({ kind: 'full', bytes: database().length });
  });
});

describe('by download', () => {
  test('fetches pinned files once, and the others on every build that is asked for', async () => {
    await buildByDownload();
    expect(requests).toHaveLength(sources.length);
    const { version } = manifest();
    requests = [];
    updateJmdict();
    await buildByDownload({ ifStale: true });
    expect(requests).toEqual([]);
    await buildByDownload();
    expect(requests.sort()).toEqual([JMDICT_FILE, KANJIDIC_FILE]);
    expect(manifest().version).not.toBe(version);
  });

  test.each(BAD_FILES)('names %s and keeps it out of the cache', async (_, name, change, why) => {
    spoil(name, change);
    await buildByDownload();
    expect(said).toMatch(new RegExp(`Could not download ${name} .*${why}`));
    expect(fs.readdirSync(cache)).toHaveLength(sources.length - 1);
    expect(manifest().kind).toBe('starter');
  });

  test.each([
    ['an error status', (response) => response.writeHead(503).end('Busy')],
    [
      'a dropped connection',
      (response, bytes) =>
        response
          .writeHead(200, { 'content-length': bytes.length })
          .write(firstHalf(bytes), () => response.destroy()),
    ],
    ['a 242-byte file', (response) => response.end(Buffer.alloc(242))],
  ])('builds from the cached JMdict after %s', async (_, mishap) => {
    await buildByDownload();
    const bytes = database();
    mishaps[JMDICT_FILE] = mishap;
    await buildByDownload();
    expect(said).toMatch(/Could not download JMdict.*Using the copy downloaded earlier/);
    expect(database().equals(bytes)).toBe(true);
  });

  test.each([
    ['never answers', () => {}],
    ['stops midway', (response, bytes) => response.write(firstHalf(bytes))],
  ])('gives up on a host that %s', async (_, mishap) => {
    mishaps[JMDICT_FILE] = mishap;
    const options = { refresh: true, report() {}, silenceLimitMs: 100 };
    const failures = await downloadSources(sources.slice(0, 1), cache, options);
    expect(failures).toEqual([expect.stringMatching(/JMdict_e_examp.gz.*no answer/)]);
    expect(fs.readdirSync(cache)).toEqual([]);
  });

  test('falls back on the starter, says so, and tries again next time', async () => {
    const { port } = server.address();
    await stopServer();
    await buildByDownload({ ifStale: true });
    expect(manifest().kind).toBe('starter');
    expect(said).toMatch(/Could not download JMdict.*ECONNREFUSED/);
    expect(said).toMatch(/starter dictionary.*For the full one, run "npm run content"/);

    await once(server.listen(port, '127.0.0.1'), 'listening');
    await buildByDownload({ ifStale: true });
    expect(manifest().kind).toBe('full');
  });

  test('keeps an earlier full build when the host is down', async () => {
    await buildFromFolder();
    const bytes = database();
    await stopServer();
    await expect(buildByDownload()).rejects.toThrow(/Could not download[^]*built earlier stays/);
    await buildByDownload({ ifStale: true });
    expect(said).toContain('built earlier stays');
    expect(database().equals(bytes)).toBe(true);
  });
});

describe('for a release', () => {
  test('refuses the starter, asked for or fallen back on', async () => {
    await stopServer();
    await expect(build(null, { release: true })).rejects.toThrow('needs the full dictionary');
    await expect(buildByDownload({ release: true })).rejects.toThrow('needs the full dictionary');
    expect(fs.readdirSync(outDir)).toEqual([]);
  });

  test('takes an earlier full build only while the course and code are the same', async () => {
    await buildFromFolder();
    await stopServer();
    await buildByDownload({ release: true, ifStale: true });
    editCourse();
    await expect(buildByDownload({ release: true, ifStale: true })).rejects.toThrow('stays');
  });
});

describe('the command', () => {
  const run = (setting, ...flags) =>
    promisify(execFile)(
      process.execPath,
      [join(process.cwd(), 'scripts/content/build.js'), '--out', '.', ...flags],
      { cwd: outDir, env: { ...process.env, CONTENT_SOURCES: setting } },
    );

  // Each build also trains the splitter.
  const THREE_BUILDS_MS = 240_000;

  test(
    'builds the starter from several processes at once, then skips it',
    async () => {
      await Promise.all([run('none'), run('none'), run('none')]);
      expect(manifest()).toMatchObject({ kind: 'starter', bytes: database().length });
      expect(fs.readdirSync(outDir)).toHaveLength(3);
      expect((await run('none')).stdout).toMatch(/up to date[^]*starter dictionary/);
    },
    THREE_BUILDS_MS,
  );

  test('fails with a plain message', async () => {
    await expect(run('none', '--release')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/A release needs the full dictionary.*\n$/),
    });
  });
});
