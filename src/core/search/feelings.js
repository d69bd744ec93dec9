import { verbsOf } from './englishForms.js';

/**
 * English verbs for causing a feeling, without those whose noun is something else: move, bore. No
 * ending tells them from other verbs, and "fished" must not find "fishy".
 */
const FEELING_VERBS = new Set(
  `agitate amuse annoy astonish astound baffle bewilder captivate confuse delight depress
  disappoint discourage disgust dissatisfy distress embarrass excite exhaust fascinate
  frighten frustrate horrify humiliate impress infuriate inspire interest intrigue irritate
  offend overwhelm perplex reassure refresh relax relieve satisfy scare shock startle stress
  surprise terrify thrill worry`.split(/\s+/),
);

/** "scare" for "scared", and nothing for "walked". @param {string} term */
export const feelingVerbOf = (term) =>
  term.endsWith('ed') ? verbsOf(term).find((verb) => FEELING_VERBS.has(verb)) : undefined;

/** What may be said of a feeling's cause: "scary", "frightening", "delightful". @param {string} verb */
export const causesOf = (verb) => ['ing', 'y', 'ful'].map((ending) => verb.replace(/e?$/, ending));
