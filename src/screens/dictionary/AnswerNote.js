import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';

/**
 * Says so when the rows are not matches of what was typed, or leave a part of it out.
 * @param {Omit<import('../../core/search/answer.js').Answer, 'results' | 'names'>} props
 */
export function AnswerNote({ respelled, byWord, unknown }) {
  if (!respelled && !byWord) return null;
  const leftOut = unknown.map((part) => `“${part}”`).join(', ');
  const wordByWord = leftOut ? `Word by word. Not found: ${leftOut}` : 'Word by word';
  return (
    <AppText aria-live="polite" variant="small" color="muted" style={styles.note}>
      {respelled ? `Nothing matches that spelling. Showing “${respelled}”.` : wordByWord}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm } });
