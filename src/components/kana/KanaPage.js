import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useStrokes } from '../../context/writing/writingQueries.js';
import { handwritingNote } from '../../core/kana/kana.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { Headword } from '../japanese/Headword.js';
import { SpeakerButton } from '../japanese/SpeakerButton.js';
import { Aid } from '../kanji/Aid.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { Section } from '../ui/Section.js';
import { StrokeOrder } from '../writing/StrokeOrder.js';
import { exampleLine } from './KanaNotes.js';

/** A kana in print and by hand, with its sound. @param {{ kana: import('../../core/kana/kana.js').TaughtKana }} props */
export function KanaPage({ kana: { key, label, spoken, notes, example, aid } }) {
  const characters = useStrokes(key);
  const shapeNote = handwritingNote(key);
  return (
    <>
      <Panel style={styles.panel}>
        <Headword text={key} />
        <View style={styles.sound}>
          <AppText variant="title">{label}</AppText>
          <SpeakerButton text={spoken} label="Speak the kana" />
        </View>
        {aid && <Aid text={aid} centered />}
        {notes.map((note) => (
          <AppText key={note} color="muted" centered>
            {note}
          </AppText>
        ))}
        {example && <AppText centered>{exampleLine(example)}</AppText>}
      </Panel>
      <Section title="By hand">
        {shapeNote && <AppText>{shapeNote}</AppText>}
        {characters === null && <StarterNotice lacks="Stroke order" />}
        <View style={styles.figures}>
          {characters?.map((strokes, at) => (
            <StrokeOrder key={at} character={key[at]} strokes={strokes} playsAtOnce={at === 0} />
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  sound: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: TOUCH_TARGET,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.lg },
});
