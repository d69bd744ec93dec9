import fc from 'fast-check';
import { checkSettings, DEFAULT_SETTINGS } from './settings.js';

test.each([
  ['theme', 'sepia'],
  ['targetLevel', 'N6'],
  ['newPerDay', 51],
  ['newPerDay', 2.5],
  ['newPerDay', '10'],
  ['showRomaji', 'no'],
  ['speechRate', 3],
  ['streak', -1],
  ['lastStudyDate', '2027-02-30'],
  ['lastStudyAt', 1e20],
])('%s: %j falls back alone', (field, value) => {
  const stored = {
    ...DEFAULT_SETTINGS,
    theme: 'dark',
    targetLevel: 'N2',
    newPerDay: 0,
    showRomaji: false,
  };
  expect(checkSettings({ ...stored, [field]: value })).toEqual({
    ...stored,
    [field]: DEFAULT_SETTINGS[field],
  });
});

test('any stored value gives settings that pass the check unchanged', () => {
  const stored = fc.dictionary(
    fc.constantFrom(...Object.keys(DEFAULT_SETTINGS), 'other'),
    fc.jsonValue(),
  );
  const property = fc.property(stored, (value) => {
    const settings = checkSettings(value);
    expect(Object.keys(settings)).toEqual(Object.keys(DEFAULT_SETTINGS));
    expect(checkSettings(settings)).toEqual(settings);
  });
  fc.assert(property, { seed: 20 });
});
