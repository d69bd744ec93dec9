import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { segmentsOf } from '../../core/grammar/point.js';
import { Badges } from '../dictionary/Badges.js';
import { Sentence } from '../japanese/Sentence.js';
import { AppText } from '../ui/AppText.js';

/**
 * A point's pattern, meaning and level, for a row that opens it.
 * @param {{ point: import('../../core/grammar/point.js').PointSummary }} props
 */
export const PointRow = ({ point: { pattern, meaning, level } }) => (
  <View style={styles.row}>
    <View style={styles.fill}>
      <Sentence segments={segmentsOf(pattern)} />
      <AppText>{meaning}</AppText>
    </View>
    <Badges level={level} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
