import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Section } from '../../components/ui/Section.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { useContentInfo } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { countOf } from '../../core/text/wording.js';

const SAMPLES = [
  { kind: 'English', text: 'station' },
  { kind: 'Romaji', text: 'arigatou' },
  { kind: 'Kana or kanji', text: 'ねこ' },
  { kind: 'Any conjugated form', text: '飲みました' },
  { kind: 'A whole sentence', text: '電車が遅れています' },
  { kind: 'Grammar', text: '〜てはいけない' },
];

/**
 * The ways to search, each one a tap away.
 * @param {{ onSearch: (text: string) => void }} props
 */
export function SampleSearches({ onSearch }) {
  const { entryCount } = useContentInfo();
  return (
    <Section title={`Search ${countOf(entryCount, 'word')}, offline`}>
      <View>
        {SAMPLES.map(({ kind, text }) => (
          <Tappable key={kind} onPress={() => onSearch(text)}>
            <View style={styles.sample}>
              <AppText color="muted">{kind}</AppText>
              <AppText color="primary">{text}</AppText>
            </View>
          </Tappable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  sample: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
});
