import { ScrollView, StyleSheet } from 'react-native';
import { handwritingNote } from '../../core/kana/kana.js';
import { romanize } from '../../core/text/romanize.js';
import { Aid } from '../kanji/Aid.js';
import { AppText } from '../ui/AppText.js';

/** @import { TaughtKana } from '../../core/kana/kana.js' */

/** A mark in its word. @param {NonNullable<TaughtKana['example']>} example */
export const exampleLine = ({ word, meaning }) => `${word}, ${romanize(word)}: ${meaning}`;

/**
 * All that is said of a kana, above the square in which it is written. It scrolls before it crowds
 * the square out.
 * @param {{ kana: TaughtKana, maxScale: number }} props
 */
export function KanaNotes({ kana: { key, aid, notes, example }, maxScale }) {
  const lines = [...notes, example && exampleLine(example), handwritingNote(key)].filter(Boolean);
  if (!aid && lines.length === 0) return null;
  return (
    <ScrollView tabIndex={0} style={styles.notes}>
      {aid && <Aid text={aid} variant="small" maxScale={maxScale} />}
      {lines.map((line) => (
        <AppText key={line} variant="small" color="muted" maxScale={maxScale}>
          {line}
        </AppText>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ notes: { flexGrow: 0, maxHeight: '35%' } });
