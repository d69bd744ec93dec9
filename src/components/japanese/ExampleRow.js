import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { withWordHints } from '../../core/reading/wordHints.js';
import { romanizeSentence } from '../../core/text/romanizeSentence.js';
import { TappableText } from '../reading/TappableText.js';
import { AppText } from '../ui/AppText.js';
import { ExternalLink } from '../ui/ExternalLink.js';
import { SpeakerButton } from './SpeakerButton.js';

/**
 * @param {object} props
 * @param {import('../../core/dictionary/entry.js').Example} props.example
 * @param {boolean} [props.isLead] Whether it is what the page is about, as a phrase is.
 */
export function ExampleRow({ example, isLead }) {
  const { segments, words, translation, spoken, tatoebaId, entryId } = example;
  const { showRomaji } = useSettings();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <TappableText
          segments={words.length ? withWordHints(words, entryId) : segments}
          shown={segments}
          variant={isLead ? 'listWord' : 'sentence'}
        />
        {showRomaji && words.length > 0 && (
          <AppText variant={isLead ? 'body' : 'small'} color="muted">
            {romanizeSentence(words)}
          </AppText>
        )}
        {translation !== '' && (
          <AppText variant={isLead ? 'lead' : 'body'} style={styles.translation}>
            {translation}
          </AppText>
        )}
        {tatoebaId !== null && (
          <ExternalLink
            variant="caption"
            label={`Tatoeba #${tatoebaId}`}
            url={`https://tatoeba.org/en/sentences/show/${tatoebaId}`}
            style={styles.credit}
          />
        )}
      </View>
      <SpeakerButton text={spoken} label={isLead ? 'Speak the phrase' : 'Speak the sentence'} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  translation: { paddingTop: SPACE.xs },
  // The spare height of its touch target lies below it, in the gap before the next row.
  credit: { justifyContent: 'flex-start', paddingTop: SPACE.sm, marginBottom: -SPACE.md },
});
