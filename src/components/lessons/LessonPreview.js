import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from '../ui/AppText.js';

/**
 * A lesson's first words, set apart so that a line breaks between them and not inside one.
 * @param {{ words: string[], variant: 'small' | 'inline', centered?: boolean }} props
 */
export const LessonPreview = ({ words, variant, centered }) => (
  <View style={[styles.words, centered && styles.centered]}>
    {words.map((word, index) => (
      <AppText key={index} variant={variant} color="muted" style={styles.word}>
        {word}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  centered: { justifyContent: 'center' },
  word: { flexShrink: 1 },
});
