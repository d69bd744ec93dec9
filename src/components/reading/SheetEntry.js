import difference from 'lodash/difference.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { mainMeaning, studySenses, summarizeSense } from '../../core/dictionary/entry.js';
import { romanize } from '../../core/text/romanize.js';
import { WordClasses } from '../conjugation/WordClasses.js';
import { Badges } from '../dictionary/Badges.js';
import { SpeakerButton } from '../japanese/SpeakerButton.js';
import { AppText } from '../ui/AppText.js';
import { IconButton } from '../ui/IconButton.js';
import { WordLine } from './WordLine.js';

/** The word's own screen has the rest. */
const MOST_SENSES = 4;

/**
 * As much of an entry as a reader needs to go on.
 * @param {object} props
 * @param {import('../../core/dictionary/entry.js').Word} props.word
 * @param {string | null} [props.form]
 * @param {() => void} props.onOpen
 * @param {() => void} props.onLeave Called before a link leads away.
 * @param {React.ReactNode} props.children Goes under the meaning.
 */
export function SheetEntry({ word, form, onOpen, onLeave, children }) {
  const { showRomaji } = useSettings();
  const meaning = mainMeaning(word);
  const senses = studySenses(word);
  const shown = meaning.split('; ');
  const others = senses
    .filter((sense) => summarizeSense(sense) !== meaning)
    .map((sense) => ({ ...sense, glosses: difference(sense.glosses, shown) }))
    .filter(({ glosses }) => glosses.length > 0)
    .map(summarizeSense)
    .slice(0, MOST_SENSES);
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
        {meaning}
      </AppText>
      {children}
      <View style={styles.facts}>
        <Badges level={word.level} common={word.common} />
        <WordClasses
          codes={word.course?.pos ?? senses[0].pos}
          tagNames={word.tagNames}
          onLeave={onLeave}
        />
      </View>
      {others.length > 0 && (
        <AppText variant="small" color="muted">
          Also: {others.join(' · ')}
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
