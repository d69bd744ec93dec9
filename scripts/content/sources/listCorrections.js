/**
 * Rows of the JLPT lists whose JMdict number is a homophone of the word that their gloss means.
 * Left alone, N5 would teach コップ as "cop". From the listed number to the intended one;
 * model-labelled.
 */
export const CORRECTED_NUMBERS = new Map([
  [2216120, 1628530], // これ "this", not "hey"
  [2216210, 1006970], // それ "that", not "go on"
  [2847612, 1000580], // あれ "that", not "huh"
  [2546180, 1597350], // だんだん "gradually", not a dialect's "thanks"
  [2138260, 1375610], // なる "to become", not the literary "that is"
  [2846389, 1050390], // コップ "glass", not "cop"
  [2784220, 1128430], // マッチ "match (for a fire)", not "contest"
  [1182880, 1123880], // ボタン "button", not "peony"
  [2524270, 1313580], // こと "thing", not the particle
  [2607730, 1012500], // もし "if", not "hello"
  [2179090, 1005580], // しばしば "often", not "blinking"
  [2771700, 1570120], // やや "somewhat", not the cry of surprise
]);
