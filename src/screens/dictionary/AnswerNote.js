import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';

/**
 * Says so when the rows are not matches of what was typed.
 * @param {Omit<import('../../core/search/answer.js').Answer, 'results'>} props
 */
export function AnswerNote({ respelled, byWord }) {
  if (!respelled && !byWord) return null;
  return (
    <AppText aria-live="polite" variant="small" color="muted" style={styles.note}>
      {respelled ? `Nothing matches that spelling. Showing “${respelled}”.` : 'Word by word'}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm } });
