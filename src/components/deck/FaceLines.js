import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from '../ui/AppText.js';

/**
 * A card in a list: its writing and reading, a remark beside them, and its meaning below.
 * @param {object} props
 * @param {import('../../core/review/card.js').NewCard} props.card
 * @param {string} props.remark
 * @param {boolean} [props.isUrgent]
 */
export const FaceLines = ({
  card: { spelling, headword, reading, meaning, sense },
  remark,
  isUrgent,
}) => (
  <View style={styles.lines}>
    <View style={styles.line}>
      <AppText variant="sentence" style={styles.wraps}>
        {spelling ?? headword}
      </AppText>
      <AppText variant="inline" color="muted" style={[styles.wraps, styles.grows]}>
        {reading === (spelling ?? headword) ? '' : reading}
      </AppText>
      <AppText variant="small" color={isUrgent ? 'vermilion' : 'muted'} style={styles.wraps}>
        {remark}
      </AppText>
    </View>
    <AppText variant="small" numberOfLines={2}>
      {sense ?? meaning}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  wraps: { flexShrink: 1 },
  grows: { flexGrow: 1 },
});
