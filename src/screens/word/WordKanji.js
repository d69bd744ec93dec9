import { View } from 'react-native';
import { KanjiRow } from '../../components/kanji/LinkRow.js';
import { Section } from '../../components/ui/Section.js';
import { kanjiSpelling } from '../../core/dictionary/entry.js';

/** @param {{ word: import('../../core/dictionary/entry.js').Word, kanji: import('../../core/kanji/kanji.js').KanjiSummary[] }} props */
export function WordKanji({ word, kanji }) {
  if (!kanji.length) return null;
  const spelling = kanjiSpelling(word);
  return (
    <Section title={spelling === word.headword ? 'Kanji' : `Kanji, when written ${spelling}`}>
      <View>
        {kanji.map((one) => (
          <KanjiRow key={one.character} kanji={one} />
        ))}
      </View>
    </Section>
  );
}
