/* global PACKS */
import { areKept, dropParts, fetchParts } from './contentDownload.web.js';
import { freeTheLine, keepTrying, lineIsFree } from './download.web.js';
import { logError } from './log.js';
import { call, startSqlite } from './sqliteCalls.web.js';

/**
 * @import { Database } from '../data/database.js'
 * @import { Download } from './download.js'
 */

/** The better one first. */
const DICTIONARIES = [PACKS.content, PACKS.starter];

export const contentVersions = DICTIONARIES.map(({ version }) => version);

/** @param {PackedDictionary} dictionary */
const fileOf = ({ version }) => `/content-${version}.db`;

/** Lodash's `zipObject` takes several times as long. @param {{ names: string[], cells: unknown[] }} result */
function toRows({ names, cells }) {
  const rows = [];
  for (let start = 0; start < cells.length; start += names.length) {
    /** @type {Record<string, unknown>} */
    const row = {};
    for (let at = 0; at < names.length; at += 1) row[names[at]] = cells[start + at];
    rows.push(row);
  }
  return rows;
}

/** @param {string} file @returns {Database} */
const databaseFor = (file) => ({
  query: async (sql, params = []) => toRows(await call('query', { file, sql, params })),
  batch: (statements, onProgress) => call('batch', { file, statements }, onProgress),
  close: () => call('close', { file }),
});

/** @param {PackedDictionary} dictionary */
const isStored = (dictionary) => call('isStored', { file: fileOf(dictionary) });

/** The full dictionary if it can be opened without the network, and otherwise the starter. */
async function bestAtHand() {
  const { content, starter } = PACKS;
  return (await isStored(content)) || (await areKept(content.parts)) ? content : starter;
}

/**
 * Held from the download until it is opened, since storage may have had no room for it.
 * @type {Blob[] | undefined}
 */
let starterParts;

/** @param {(download: Download) => void} report Only called if something has to be downloaded. */
export async function prepareDatabases(report) {
  await keepTrying(async (onProgress) => {
    await startSqlite();
    const dictionary = await bestAtHand();
    await call('dropOtherContent', { file: fileOf(dictionary) });
    if (dictionary.kind === 'starter' && !(await isStored(dictionary))) {
      starterParts = await fetchParts(dictionary.parts, { onProgress, mustKeep: false });
    }
  }, report);
}

/** @type {typeof import('./sqlite.js').downloadFullContent} */
export const downloadFullContent =
  PACKS.content.kind === 'starter'
    ? null
    : async (report) => {
        const { parts } = PACKS.content;
        await lineIsFree;
        await keepTrying(
          (onProgress) =>
            fetchParts(parts, { onProgress }).catch(async (error) => {
              // The last of the room is for the learner's cards.
              if (error.trouble === 'noRoom') await dropParts(parts);
              throw error;
            }),
          report,
        );
      };

/** @param {string | undefined} version */
const dictionaryOf = async (version) =>
  DICTIONARIES.find((dictionary) => dictionary.version === version) ?? bestAtHand();

/** @type {typeof import('./sqlite.js').openContent} */
export async function openContent(onProgress, version) {
  const dictionary = await dictionaryOf(version);
  const { kind } = dictionary;
  const file = fileOf(dictionary);
  const held = kind === 'starter' ? starterParts : undefined;
  starterParts = undefined;
  const parts = (await isStored(dictionary))
    ? []
    : (held ?? (await fetchParts(dictionary.parts, { mustKeep: false })));
  try {
    // The starter is unpacked too soon for a bar to be read.
    const showProgress = kind === 'full' ? onProgress : undefined;
    const refusal = await call('openContent', { file, parts }, showProgress);
    if (refusal) logError('storing the dictionary', refusal);
  } catch (error) {
    // They have been damaged since their download, and would fail in the same way each time.
    if (parts.length) await dropParts(dictionary.parts);
    throw error;
  }
  freeTheLine();
  return databaseFor(file);
}

/** @type {typeof import('./sqlite.js').discardContent} */
export const discardContent = async (version) =>
  call('discard', { file: fileOf(await dictionaryOf(version)) });

let lastLearnerFile = '';

/** @param {string} fileName */
export async function openLearner(fileName) {
  const file = (lastLearnerFile = `/${fileName}`);
  await call('openLearner', { file });
  return databaseFor(file);
}

/** @param {string} fileName */
export const discardLearner = (fileName) => call('discard', { file: `/${fileName}` });

/** @type {typeof import('./sqlite.js').openLearnerCopy} */
export const openLearnerCopy = async () => {
  const copy = `${lastLearnerFile} in memory`;
  await call('openCopy', { file: lastLearnerFile, copy });
  return databaseFor(copy);
};

/** @type {typeof import('./sqlite.js').openBytes} */
export async function openBytes(bytes) {
  const file = 'borrowed in memory';
  await call('openBytes', { file, bytes });
  return databaseFor(file);
}
