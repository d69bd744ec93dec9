import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { describeAccent } from '../../core/pitch/pitch.js';
import { AppText } from '../ui/AppText.js';
import { PitchLine } from './PitchLine.js';

/** What the line over a reading means, and the word's other accents. @param {{ kana: string, accents: number[] }} props */
export function PitchNote({ kana, accents: [usual, ...others] }) {
  return (
    <View style={styles.note}>
      <AppText variant="small" centered>
        {describeAccent(kana, usual)}
      </AppText>
      <AppText variant="small" color="muted" centered>
        Japanese words have pitch, not stress. In Tokyo speech, the kana under the line are said
        higher than the rest.
      </AppText>
      {others.map((accent) => (
        <View
          key={accent}
          accessible
          role="img"
          aria-label={`Also said another way. ${describeAccent(kana, accent)}`}
          style={styles.other}
        >
          <AppText variant="small" color="muted">
            Also said
          </AppText>
          <PitchLine kana={kana} accent={accent} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACE.xs },
  other: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACE.xs,
  },
});
