import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { describeAccent } from '../../core/pitch/pitch.js';
import { isHiragana, toHiragana } from '../../core/text/kana.js';
import { romanize } from '../../core/text/romanize.js';
import { PitchLine } from '../pitch/PitchLine.js';
import { PitchNote } from '../pitch/PitchNote.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { Tappable } from '../ui/Tappable.js';
import { Headword } from './Headword.js';
import { SpeakerButton } from './SpeakerButton.js';

/**
 * Writing, sound and meaning: the top of a word's page and the back of its card.
 * @param {object} props
 * @param {import('../../core/item.js').Face} props.face
 * @param {string} [props.romaji]
 * @param {string} [props.spoken]
 * @param {number[]} [props.accents] Of the reading, the usual one first.
 * @param {React.ReactNode} [props.children] Goes under the meaning.
 */
export function FacePanel({ face: { headword, reading, meaning }, children, ...sound }) {
  const { showRomaji, showsPitch } = useSettings();
  const [explained, setExplained] = useState('');
  const accents = (showsPitch && sound.accents) || [];
  const hasPitch = accents.length > 0;
  const isExplained = hasPitch && explained === headword;
  const { romaji = isHiragana(toHiragana(reading)) ? romanize(reading) : '' } = sound;
  const { spoken = reading || headword } = sound;
  const showsReading = hasPitch || (reading !== headword && reading !== '');
  const showsRomaji = showRomaji && romaji !== '';
  return (
    <Panel style={styles.panel}>
      <Headword text={headword} />
      <View style={[styles.sound, (showsReading || showsRomaji) && styles.centeredOnText]}>
        <View style={styles.readings}>
          {hasPitch && (
            <Tappable
              aria-label={`${reading}. ${describeAccent(reading, accents[0])}`}
              aria-expanded={isExplained}
              onPress={() => setExplained(isExplained ? '' : headword)}
              style={styles.pitch}
            >
              <PitchLine kana={reading} accent={accents[0]} />
            </Tappable>
          )}
          {showsReading && !hasPitch && (
            <AppText variant="sentence" centered>
              {reading}
            </AppText>
          )}
          {showsRomaji && (
            <AppText color="muted" centered>
              {romaji}
            </AppText>
          )}
        </View>
        <SpeakerButton text={spoken} label="Speak the word" />
      </View>
      {isExplained && <PitchNote kana={reading} accents={accents} />}
      <AppText variant="lead" centered>
        {meaning}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, paddingTop: SPACE.xl },
  sound: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  centeredOnText: { paddingLeft: TOUCH_TARGET },
  readings: { flexShrink: 1 },
  pitch: { justifyContent: 'flex-end' },
});
