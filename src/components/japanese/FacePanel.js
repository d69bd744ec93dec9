import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { isHiragana, toHiragana } from '../../core/text/kana.js';
import { romanize } from '../../core/text/romanize.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { Headword } from './Headword.js';
import { SpeakerButton } from './SpeakerButton.js';

/**
 * Writing, sound and meaning: the top of a word's page and the back of its card.
 * @param {object} props
 * @param {import('../../core/item.js').Face} props.face
 * @param {string} [props.romaji]
 * @param {string} [props.spoken]
 * @param {React.ReactNode} [props.children] Goes under the meaning.
 */
export function FacePanel({ face: { headword, reading, meaning }, children, ...sound }) {
  const { showRomaji } = useSettings();
  const { romaji = isHiragana(toHiragana(reading)) ? romanize(reading) : '' } = sound;
  const { spoken = reading || headword } = sound;
  const showsReading = reading !== headword && reading !== '';
  const showsRomaji = showRomaji && romaji !== '';
  return (
    <Panel style={styles.panel}>
      <Headword text={headword} />
      <View style={[styles.sound, (showsReading || showsRomaji) && styles.centeredOnText]}>
        <View style={styles.readings}>
          {showsReading && (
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
});
