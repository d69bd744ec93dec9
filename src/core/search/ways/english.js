/** @import { Probe } from '../probes.js' */
import { VERB_CLASSES } from '../conjugations.js';
import {
  adjectivesOf,
  americanSpellingsOf,
  isIrregularForm,
  nounsOf,
  plainWordsFor,
  qualitiesOf,
  singularsOf,
  verbsOf,
} from '../englishForms.js';
import { causesOf, feelingVerbOf } from '../feelings.js';
import { englishTerms } from '../fold.js';
import { BAND, partsOfTerms, probe, wholeTerm } from '../probes.js';

/** @param {number} band @param {string[]} terms @param {Partial<Probe>} [details] */
const each = (band, terms, details) => terms.map((term) => wholeTerm(band, term, details));

const VERBS = { classes: VERB_CLASSES };
const ADJECTIVES = { classes: ['adj-i', 'adj-ix', 'adj-na'] };
const NOUNS = { classes: ['n'] };
const SURU_NOUNS = { classes: ['vs'] };

/** "to work" asks for 働く first, then for 仕事 with する, and only then for a noun. @param {string} term */
const verbProbes = (term) => [
  wholeTerm(BAND.exact, term, VERBS),
  wholeTerm(BAND.exact, term, { ...SURU_NOUNS, distance: 1 }),
  wholeTerm(BAND.exact, term, { lesser: true }),
];

/**
 * Where English has a participle for a feeling, Japanese has a noun (満足, "satisfaction"; 感心, "being
 * impressed") or the adjective for its cause (怖い, "scary").
 * @param {string} term
 */
function feelingProbes(term) {
  const verb = feelingVerbOf(term);
  if (!verb) return [];
  return [
    wholeTerm(BAND.exact, `being ${term}`),
    ...each(BAND.conjugated, [verb], { ...NOUNS, rivalsExact: true }),
    ...each(BAND.conjugated, nounsOf(verb), { ...SURU_NOUNS, rivalsExact: true }),
    ...each(BAND.conjugated, causesOf(verb), {
      classes: ['adj-i'],
      rivalsExact: true,
      distance: 1,
    }),
  ];
}

/** A gloss, another form of one, or a part of one. @type {import('../ways.js').LiteralWay} */
export function asEnglish({ folded, isJapanese }) {
  if (isJapanese) return [];
  const { short, full } = englishTerms(folded);
  const singulars = singularsOf(full);
  const respelled = [full, ...singulars].flatMap(americanSpellingsOf);
  return [
    ...(folded.startsWith('to ') ? verbProbes(full) : [wholeTerm(BAND.exact, full)]),
    ...each(BAND.exact, short === full ? [] : [short], { lesser: true }),
    // Japanese nouns have no plural, so "books" is 本. But "news" is not 新しい.
    ...each(BAND.exact, singulars, { ...NOUNS, distance: 1 }),
    ...each(BAND.conjugated, [...singulars, ...respelled]),
    ...each(BAND.exact, plainWordsFor(full), { distance: 1 }),
    ...each(BAND.conjugated, verbsOf(full), {
      ...VERBS,
      ...(isIrregularForm(full) && { rivalsExact: true, distance: 1 }),
    }),
    ...each(BAND.conjugated, adjectivesOf(full), ADJECTIVES),
    ...each(BAND.conjugated, nounsOf(full), { ...SURU_NOUNS, rivalsExact: true }),
    ...each(BAND.conjugated, qualitiesOf(full), { ...NOUNS, rivalsExact: true }),
    ...feelingProbes(full),
    probe(BAND.wordStart, ` ${full}`),
    ...partsOfTerms(full),
  ];
}
