import { StyleSheet, View } from 'react-native';
import { SPACE } from '../context/theme.js';
import { plainText } from '../core/lineBreaks.js';
import { AppText } from './AppText.js';
import { ExternalLink } from './ExternalLink.js';
import { Sentence } from './Sentence.js';
import { SpeakerButton } from './SpeakerButton.js';

/** @param {{ example: import('../core/entry.js').Example }} props */
export function ExampleRow({ example: { segments, translation, tatoebaId } }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Sentence segments={segments} />
        <AppText color="muted" style={styles.translation}>
          {translation}
        </AppText>
        {tatoebaId !== null && (
          <View style={styles.credit}>
            <ExternalLink
              variant="caption"
              label={`Tatoeba #${tatoebaId}`}
              url={`https://tatoeba.org/en/sentences/show/${tatoebaId}`}
            />
          </View>
        )}
      </View>
      <SpeakerButton text={plainText(segments)} label="Speak the sentence" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  translation: { paddingTop: SPACE.xs },
  // The link's touch target is taller than its text needs.
  credit: { marginVertical: -SPACE.md },
});
