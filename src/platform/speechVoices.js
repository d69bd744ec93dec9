/** Best first. Apple lists robotic voices (Eddy, Flo, Grandma…) before these, by the alphabet. */
const NATURAL_VOICES = [/premium/i, /enhanced/i, /kyoko/i, /otoya|o-?ren|hattori/i];

/**
 * The voice to learn pronunciation from. Where none is known by name, the system's first.
 * @template Voice
 * @param {Voice[]} voices
 * @param {(voice: Voice) => string} nameOf
 * @returns {Voice | undefined}
 */
export const mostNatural = (voices, nameOf) =>
  NATURAL_VOICES.flatMap((name) => voices.filter((voice) => name.test(nameOf(voice))))[0] ??
  voices[0];
