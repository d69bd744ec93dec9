import { StyleSheet, View } from 'react-native';
import { unbreakableRuns } from '../../core/text/lineBreaks.js';
import { plainText } from '../../core/text/markup.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';

/**
 * A Japanese sentence with its furigana, which a screen reader meets as one piece.
 * @param {{ segments: import('../../core/dictionary/entry.js').Segment[], variant?: 'sentence' | 'listWord' }} props
 */
export function Sentence({ segments, variant = 'sentence' }) {
  const { colors } = useTheme();
  const sentence = plainText(segments);
  if (!segments.some(({ reading, marked }) => reading || marked))
    return <AppText variant={variant}>{sentence}</AppText>;
  return (
    <View
      accessible
      role="img"
      aria-label={sentence}
      accessibilityLanguage="ja-JP"
      style={styles.lines}
    >
      {unbreakableRuns(segments).map((run, runIndex) => (
        <View key={runIndex} style={styles.run}>
          {run.map(({ text, reading, marked }, index) => (
            <View key={index} style={[styles.segment, marked && { borderColor: colors.vermilion }]}>
              {reading ? (
                <AppText variant="furigana" color="muted" centered>
                  {reading}
                </AppText>
              ) : null}
              <AppText variant={variant} centered>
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
  segment: { flexShrink: 1, borderBottomWidth: 2, borderColor: 'transparent' },
});
