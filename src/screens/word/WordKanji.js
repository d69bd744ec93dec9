import { View } from 'react-native';
import { KanjiRow } from '../../components/kanji/LinkRow.js';
import { Section } from '../../components/ui/Section.js';
import { useKanjiIn } from '../../context/kanji/kanjiQueries.js';

/** The kanji of the headword, or of the first spelling of a word that is usually in kana. @param {{ word: import('../../core/dictionary/entry.js').Word }} props */
export function WordKanji({ word: { headword, reading, spellings } }) {
  const [usual] = spellings.filter(({ tags }) => !tags.includes('sK'));
  const kanji = useKanjiIn(headword === reading && usual ? usual.text : headword);
  if (!kanji?.length) return null;
  return (
    <Section title={headword === reading ? `Kanji, when written ${usual?.text}` : 'Kanji'}>
      <View>
        {kanji.map((one) => (
          <KanjiRow key={one.character} kanji={one} />
        ))}
      </View>
    </Section>
  );
}
