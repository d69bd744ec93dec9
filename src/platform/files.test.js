import { device } from '../../testing/native/device.js';
import { fileDialogs } from '../../testing/native/fileDialogs.js';
import { saveFile, withChosenFile } from './files';

const BYTES = Uint8Array.of(0, 255, 128, 10, 13);
const FILE = { name: '単語 100%.txt', type: 'text/plain', bytes: BYTES };
const openFile = () =>
  withChosenFile(async ({ name, size, read }) => ({ name, size, bytes: await read(0, size) }));

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => device.reset(os));

  test('a chosen file is read byte for byte, whatever its name', async () => {
    fileDialogs.choose(FILE.name, BYTES);
    expect(await openFile()).toEqual({ name: FILE.name, size: 5, bytes: BYTES });
  });

  test.each([5, null])('a part is read, up to the end (the size told: %s)', async (size) => {
    fileDialogs.choose(FILE.name, BYTES, { size });
    expect(await withChosenFile(({ read }) => read(3, 10))).toEqual(BYTES.slice(3));
  });

  test('a file is saved under its name, and no copy stays behind', async () => {
    expect(await saveFile(FILE)).toBe(true);
    expect(fileDialogs.saved).toEqual([{ name: FILE.name, bytes: Buffer.from(BYTES) }]);
    expect(fileDialogs.readable.size).toBe(0);
  });

  test.each([0, 1_300_000])('a file of %d bytes is saved and opened whole', async (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
    await saveFile({ ...FILE, bytes });
    fileDialogs.choose(FILE.name, fileDialogs.saved[0].bytes);
    expect(Buffer.compare((await openFile()).bytes, bytes)).toBe(0);
  });

  test('a cancelled dialog is no error', async () => {
    fileDialogs.cancelsSave = true;
    expect(await openFile()).toBeNull();
    expect(await saveFile(FILE)).toBe(false);
    expect(fileDialogs.readable.size).toBe(0);
  });

  test('a failed save is an error', async () => {
    fileDialogs.full = true;
    await expect(saveFile(FILE)).rejects.toThrow('No space left');
  });
});

test.each([
  ['the phone’s own storage, over a longer file', ['w', 'wt', 'rwt'], 20],
  ['a drive that refuses "wt", over a longer file', ['w', 'rwt'], 20],
  ['a drive that only streams', ['w'], 0],
])('on Android a file is saved exactly to %s', async (_, acceptedModes, length) => {
  device.reset('android');
  Object.assign(fileDialogs, { acceptedModes, existing: Buffer.alloc(length, 1) });
  await saveFile(FILE);
  expect(fileDialogs.saved[0].bytes).toEqual(Buffer.from(BYTES));
});
