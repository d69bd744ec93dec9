import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { percentOf } from '../../core/text/wording.js';
import { AppText } from '../ui/AppText.js';
import { ProgressBar } from '../ui/ProgressBar.js';

/** @param {{ name: string, score: number, count: number }} props */
export const ScoreBar = ({ name, score, count }) => (
  <View style={styles.score}>
    <View style={styles.words}>
      <AppText variant="small" style={styles.fill}>
        {name}
      </AppText>
      <AppText variant="small" bold>
        {score} of {count}
      </AppText>
    </View>
    <ProgressBar label={name} percent={percentOf(score, count)} />
  </View>
);

const styles = StyleSheet.create({
  score: { gap: SPACE.xs },
  words: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
});
