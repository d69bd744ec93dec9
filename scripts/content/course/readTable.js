import { readFileSync } from 'node:fs';
import { CsvError, parse } from 'csv-parse/sync';
import { ContentError } from '../ContentError.js';

const LAST_LINE = '# End';

/** @param {string} place A file and line. @param {string} problem */
export const faultAt = (place, problem) => new ContentError(`${place}: ${problem}`);

/**
 * The lines that hold anything, each with its place.
 * @param {string} path
 */
function readLines(path) {
  /** @type {{ place: string, fields: string[] }[]} */
  const lines = [];
  try {
    parse(readFileSync(path), {
      bom: true,
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      on_record(record) {
        const fields = record.map((field) => field.normalize('NFC').replace(/\s+/g, ' ').trim());
        lines.push({ place: `${path}:${lines.length + 1}`, fields });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw faultAt(`${path}:${lines.length + 1}`, error.message);
  }
  return lines.filter(({ fields }) => fields.some(Boolean));
}

/**
 * Reads a file of the `content` folder: a title, a header, rows, and a last line that shows it whole.
 * @template {string} Column
 * @param {string} path
 * @param {readonly Column[]} columns
 * @param {readonly NoInfer<Column>[]} optional Those that a row may leave empty.
 * @returns {{ title: string, rows: (Record<Column, string> & { place: string })[] }}
 */
export function readTable(path, columns, optional = []) {
  const [heading, header, ...lines] = readLines(path);
  const title = heading?.fields[0].match(/^#\s*(.+)/)?.[1];
  if (!title) throw faultAt(heading?.place ?? `${path}:1`, 'expected "# Title", saved as UTF-8.');
  if (header?.fields.filter(Boolean).join('\t') !== columns.join('\t')) {
    const expected = `expected the header "${columns.join(' ')}", separated by tabs.`;
    throw faultAt(header?.place ?? `${path}:2`, expected);
  }
  const last = lines.pop() ?? header;
  if (last.fields[0] !== LAST_LINE) {
    throw faultAt(last.place, `the file is cut short: its last line must be "${LAST_LINE}".`);
  }
  if (!lines.length) throw faultAt(header.place, 'no row follows the header.');

  const rows = lines.map(({ place, fields }) => {
    const missing = columns.find((column, at) => !fields[at] && !optional.includes(column));
    if (missing) {
      throw faultAt(place, `the field "${missing}" is missing. Tabs separate the fields.`);
    }
    if (fields.slice(columns.length).some(Boolean)) {
      throw faultAt(place, `there are more than ${columns.length} fields.`);
    }
    const values = Object.fromEntries(columns.map((column, at) => [column, fields[at] ?? '']));
    return { .../** @type {Record<Column, string>} */ (values), place };
  });
  return { title, rows };
}

/** Makes a check that refuses any key the second time that it meets it. */
export function onceOnly() {
  /** @type {Map<string | number, string>} */
  const places = new Map();
  return (/** @type {string | number} */ key, /** @type {string} */ place) => {
    if (places.has(key)) throw faultAt(place, `${key} already stands at ${places.get(key)}.`);
    places.set(key, place);
  };
}
