// Node and Chromium have all of these, so no test of the app would notice that a phone does not.
import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import ts from 'typescript';

const MISSING_FROM_HERMES = [
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  '[2, 1].toSorted()',
  'Array.fromAsync([])',
  'RegExp.escape("a")',
  '/a/v',
  'new RegExp("a", "v")',
  'new Intl.Segmenter("ja")',
];
const PRESENT_IN_HERMES = '[..."ｱ".normalize("NFKC")].sort().at(-1)';

/** Each expression stands in a file of the app that exists only in memory. */
const probes = new Map(
  [...MISSING_FROM_HERMES, PRESENT_IN_HERMES].map((expression, index) => [
    expression,
    { path: resolve(`src/core/probe${index}.js`), text: `export const probe = ${expression};\n` },
  ]),
);

// The whole app is in the program, because the types of any library could widen what it accepts.
const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
const { options, fileNames } = ts.parseJsonConfigFileContent(config, ts.sys, resolve('.'));
const texts = new Map([...probes.values()].map(({ path, text }) => [path, text]));
const host = ts.createCompilerHost(options);
host.readFile = (/** @type {string} */ path) => texts.get(resolve(path)) ?? ts.sys.readFile(path);
const program = ts.createProgram([...fileNames, ...texts.keys()], options, host);

/** @param {{ path: string, text: string }} probe */
async function complaintsAbout({ path, text }) {
  const [{ messages }] = await new ESLint().lintText(text, { filePath: path });
  const typeErrors = program.getSemanticDiagnostics(program.getSourceFile(path));
  return [
    ...messages.map(({ message }) => message),
    ...typeErrors.map(({ messageText }) => messageText),
  ];
}

for (const [expression, probe] of probes) {
  const missing = expression !== PRESENT_IN_HERMES;
  test(`${missing ? 'lint or types reject' : 'lint and types accept'} ${expression}`, async () => {
    const complaints = await complaintsAbout(probe);
    assert.equal(complaints.length > 0, missing, JSON.stringify(complaints));
  });
}
