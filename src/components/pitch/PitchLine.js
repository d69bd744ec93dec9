import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { pitchesOf } from '../../core/pitch/pitch.js';
import { AppText } from '../ui/AppText.js';

const LINE_WIDTH = 2;

/**
 * Kana under a line where they are said high. The line turns down where the pitch falls, and runs
 * on past a word in which it never does.
 * @param {{ kana: string, accent: number }} props
 */
export function PitchLine({ kana, accent }) {
  const { colors } = useTheme();
  const ink = { backgroundColor: colors.vermilion };
  const pitches = pitchesOf(kana, accent);
  return (
    <View style={styles.word} testID={`pitch-${accent}`}>
      {pitches.map(({ mora, isHigh, falls }, at) => (
        <View key={at} style={styles.mora}>
          <AppText variant="sentence">{mora}</AppText>
          {isHigh && <View style={[styles.high, ink]} />}
          {falls && <View style={[styles.fall, ink]} />}
          {accent === 0 && at === pitches.length - 1 && <View style={[styles.runOn, ink]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  word: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
  // Keeps the line clear of a dakuten.
  mora: { paddingTop: SPACE.xs },
  high: { position: 'absolute', top: 0, left: 0, right: 0, height: LINE_WIDTH },
  fall: { position: 'absolute', top: 0, right: -LINE_WIDTH / 2, width: LINE_WIDTH, height: '28%' },
  runOn: { position: 'absolute', top: 0, right: -SPACE.md, width: SPACE.md, height: LINE_WIDTH },
});
