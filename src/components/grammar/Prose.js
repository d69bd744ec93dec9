import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { hasJapanese, JAPANESE } from '../../core/text/japanese.js';
import { unbreakableRuns } from '../../core/text/lineBreaks.js';
import { parseMarkup, plainText } from '../../core/text/markup.js';
import { AppText } from '../ui/AppText.js';

/** @import { Segment } from '../../core/dictionary/entry.js' */

/** A longer run of Japanese may break between its characters. */
const LONGEST_UNBROKEN = 8;
const JAPANESE_RUN = new RegExp(`[${JAPANESE}]+`, 'gu');

/** Word joiners keep a line from breaking inside ては. @param {string} text */
const keptWhole = (text) =>
  text.replace(JAPANESE_RUN, (run) =>
    run.length > LONGEST_UNBROKEN ? run : [...run].join('\u2060'),
  );

/** The pieces that a line may break between, with the space after each word. @param {Segment[][]} words */
const runsOf = (words) =>
  words.flatMap((word) => {
    const text = plainText(word);
    const runs =
      hasJapanese(text) && text.length > LONGEST_UNBROKEN ? unbreakableRuns(word) : [word];
    return runs.map((segments, at) => ({ segments, endsWord: at === runs.length - 1 }));
  });

/**
 * English that quotes Japanese, with furigana above the kanji.
 * @param {{ markup: string, color?: import('../../context/theme/theme.js').ColorName }} props
 */
export function Prose({ markup, color }) {
  const words = parseMarkup(markup);
  if (!words.flat().some(({ reading }) => reading))
    return <AppText color={color}>{keptWhole(markup)}</AppText>;
  return (
    <View accessible role="img" aria-label={words.map(plainText).join(' ')} style={styles.lines}>
      {runsOf(words).map(({ segments, endsWord }, index) => (
        <View key={index} style={[styles.run, endsWord && styles.spaced]}>
          {segments.map(({ text, reading }, at) => (
            <View key={at} style={styles.piece}>
              {reading ? (
                <AppText variant="furigana" color="muted" centered style={styles.furigana}>
                  {reading}
                </AppText>
              ) : null}
              <AppText variant="inline" color={color} centered>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  run: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  spaced: { paddingRight: SPACE.xs },
  piece: { flexShrink: 1 },
  // It sits in the line's own leading, so that lines with and without it differ little.
  furigana: { marginTop: -2, marginBottom: -SPACE.xs },
});
