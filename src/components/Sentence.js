import { StyleSheet, View } from 'react-native';
import { plainText, unbreakableRuns } from '../core/lineBreaks.js';
import { AppText } from './AppText.js';

/**
 * A Japanese sentence with its furigana, which a screen reader meets as one piece.
 * @param {{ segments: import('../core/entry.js').Segment[] }} props
 */
export function Sentence({ segments }) {
  const sentence = plainText(segments);
  if (!segments.some(({ reading }) => reading))
    return <AppText variant="sentence">{sentence}</AppText>;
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
          {run.map(({ text, reading }, index) => (
            <View key={index} style={styles.segment}>
              {reading ? (
                <AppText variant="furigana" color="muted" centered>
                  {reading}
                </AppText>
              ) : null}
              <AppText variant="sentence" centered>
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
  segment: { flexShrink: 1 },
});
