import { StyleSheet, View } from 'react-native';
import { useSettings } from '../context/storeHooks.js';
import { SPACE, TOUCH_TARGET } from '../context/theme.js';
import { mainMeaning } from '../core/entry.js';
import { romanize } from '../core/romanize.js';
import { AppText } from './AppText.js';
import { Badges } from './Badges.js';
import { Headword } from './Headword.js';
import { Panel } from './Panel.js';
import { SpeakerButton } from './SpeakerButton.js';

/**
 * A word's writing, sound and main meaning: the top of its page and the back of its card.
 * @param {{ word: import('../core/entry.js').Word }} props
 */
export function WordHeading({ word }) {
  const { showRomaji } = useSettings();
  const hasKanji = word.reading !== word.headword;
  return (
    <Panel style={styles.panel}>
      <Headword text={word.headword} />
      <View style={[styles.sound, (hasKanji || showRomaji) && styles.centeredOnText]}>
        <View style={styles.readings}>
          {hasKanji && (
            <AppText variant="sentence" centered>
              {word.reading}
            </AppText>
          )}
          {showRomaji && (
            <AppText color="muted" centered>
              {romanize(word.reading, word)}
            </AppText>
          )}
        </View>
        <SpeakerButton text={word.spoken} label="Speak the word" />
      </View>
      <AppText variant="lead" centered>
        {mainMeaning(word)}
      </AppText>
      <View style={styles.badges}>
        <Badges level={word.level} common={word.common} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, paddingTop: SPACE.xl },
  sound: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  centeredOnText: { paddingLeft: TOUCH_TARGET },
  readings: { flexShrink: 1 },
  badges: { alignItems: 'center' },
});
