/** @import { Reading } from '../../src/core/dictionary/entry.js' */
/** @import { JmdictEntry } from './sources/readJmdict.js' */
import { isUsualForm } from '../../src/core/dictionary/entry.js';

/** @param {Reading} reading @param {string} spelling */
export const reads = ({ onlyFor }, spelling) => onlyFor?.includes(spelling) ?? true;

/**
 * The form that a learner should meet first: する and not 為る, 明るい and not 明い.
 * @param {Pick<JmdictEntry, 'spellings' | 'readings' | 'senses'>} entry
 * @returns {{ headword: string, reading: string }}
 */
export function chooseHeadword({ spellings, readings, senses }) {
  const usual = readings.filter(isUsualForm);
  const candidates = usual.length ? usual : readings;
  const inKana = { headword: candidates[0].text, reading: candidates[0].text };

  for (const { text: spelling } of spellings.filter(isUsualForm)) {
    const reading = candidates.find((candidate) => reads(candidate, spelling))?.text;
    if (!reading) continue;
    const firstSense = senses.find(
      ({ onlyFor }) => !onlyFor.length || onlyFor.includes(spelling) || onlyFor.includes(reading),
    );
    return firstSense?.tags.includes('uk') ? inKana : { headword: spelling, reading };
  }
  return inKana;
}
