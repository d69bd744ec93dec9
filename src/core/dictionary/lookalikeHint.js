/**
 * Tells two cards with one front apart (辛い: からい, つらい) by naming the word that it is not.
 * @param {Pick<import('./entry.js').Word, 'reading' | 'lookalikes'>} word
 */
export function lookalikeHint({ reading, lookalikes }) {
  const others = lookalikes.map((other) => {
    const gloss = `“${other.meaning.split('; ')[0]}”`;
    return other.reading === reading ? gloss : `${other.reading} ${gloss}`;
  });
  return others.length ? `Not ${others.join(' or ')}` : null;
}
