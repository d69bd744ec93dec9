import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { studySenses } from '../../core/dictionary/entry.js';
import { romanize } from '../../core/text/romanize.js';
import { WordClasses } from '../conjugation/WordClasses.js';
import { Badges } from '../dictionary/Badges.js';
import { SpeakerButton } from '../japanese/SpeakerButton.js';
import { AppText } from '../ui/AppText.js';
import { IconButton } from '../ui/IconButton.js';
import { WordLine } from './WordLine.js';

/**
 * As much of an entry as a reader needs to go on.
 * @param {object} props
 * @param {import('../../core/dictionary/entry.js').Word} props.word
 * @param {import('../../core/reading/metWord.js').Meaning} props.meaning
 * @param {import('../../core/reading/metWord.js').Met} props.met
 * @param {string | null} [props.form]
 * @param {() => void} props.onOpen
 * @param {() => void} props.onLeave Called before a link leads away.
 * @param {React.ReactNode} props.children Goes under the meaning.
 */
export function SheetEntry({ word, meaning, met, form, onOpen, onLeave, children }) {
  const { showRomaji } = useSettings();
  const classes =
    meaning.sense === null
      ? (word.course ?? studySenses(word)[0]).pos
      : word.senses[meaning.sense].pos;
  return (
    <>
      <View style={styles.top}>
        <View style={styles.fill}>
          <WordLine word={word} variant="listWord">
            {showRomaji && (
              <AppText variant="small" color="muted" style={styles.wraps}>
                {romanize(word.reading, word)}
              </AppText>
            )}
          </WordLine>
          {form ? (
            <AppText variant="small" color="vermilion">
              Here: {form}
            </AppText>
          ) : null}
        </View>
        <SpeakerButton text={word.spoken} label="Speak the word" />
        <IconButton label="Open the word" icon={BookOpen} onPress={onOpen} />
      </View>
      <AppText variant="lead" aria-live="polite">
        {meaning.text}
      </AppText>
      {meaning.note && (
        <AppText variant="small" color="muted">
          {meaning.note}
        </AppText>
      )}
      {children}
      <View style={styles.facts}>
        <Badges level={word.level} common={word.common} />
        <WordClasses codes={classes} tagNames={word.tagNames} onLeave={onLeave} />
      </View>
      {met.spelling !== null && (
        <AppText variant="small" color="muted">
          {`A card keeps it as it is here: ${met.spelling}`}
          {met.reading !== word.reading && met.reading !== met.spelling && ` (${met.reading})`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.md },
  fill: { flex: 1, paddingTop: SPACE.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  wraps: { flexShrink: 1 },
});
