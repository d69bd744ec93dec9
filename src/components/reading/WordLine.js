import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from '../ui/AppText.js';

/**
 * A headword with its reading, and whatever else belongs on that line.
 * @param {{ word: { headword: string, reading: string }, variant: 'listWord' | 'sentence' | 'inline', children?: React.ReactNode }} props
 */
export const WordLine = ({ word: { headword, reading }, variant, children }) => (
  <View style={styles.line}>
    <AppText variant={variant} style={styles.wraps}>
      {headword}
    </AppText>
    {reading !== headword && (
      <AppText variant="inline" color="muted" style={styles.wraps}>
        {reading}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  wraps: { flexShrink: 1 },
});
