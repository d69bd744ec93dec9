// Long enough for a browser that first asks where to save.
const DOWNLOAD_LASTS_MS = 10 * 60_000;

/**
 * Call it straight from a tap: a browser opens no dialog otherwise.
 * @template Result
 * @param {(file: import('./files.js').ChosenFile) => Promise<Result>} onChosen
 */
export async function withChosenFile(onChosen) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  const { name, size } = file;
  /** @param {number} at @param {number} length */
  const read = async (at, length) =>
    new Uint8Array(await file.slice(at, at + length).arrayBuffer());
  return onChosen({ name, size, read });
}

export const seesSaveEnd = /** @type {boolean} */ (false);

/**
 * A download. The browser does not tell whether it was kept.
 * @param {{ name: string, type: string, bytes: Uint8Array<ArrayBuffer> }} file
 */
export async function saveFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LASTS_MS);
  return true;
}
