import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FaceLines } from '../../components/deck/FaceLines.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { List } from '../../components/ui/List.js';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { SearchBox } from '../../components/ui/SearchBox.js';
import { useSearch } from '../../context/dictionary/dictionaryQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { wordItem } from '../../core/item.js';

/** @import { Correction, Match } from '../../core/import/matches.js' */

/**
 * Lets the learner choose a row's entry, or none.
 * @param {{ match: Match, onChoose: (correction: Correction) => void, onBack: () => void }} props
 */
export function MatchEditor({ match, onChoose, onBack }) {
  const { word, reading, meaning } = match.row;
  const [text, setText] = useState(word);
  const results = useSearch(text)?.results;
  return (
    <Screen
      title="Which word is it?"
      onBack={onBack}
      footer={
        <ButtonRow>
          <Button kind="secondary" label="Leave it out" onPress={() => onChoose('leftOut')} />
          <Button
            kind="secondary"
            label="None of these"
            accessibilityHint="Makes a card of your own"
            onPress={() => onChoose(null)}
          />
        </ButtonRow>
      }
    >
      <List
        data={results}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={
          <>
            <AppText
              style={styles.asked}
            >{`Your list has: ${[word, reading, meaning].filter(Boolean).join(' · ')}`}</AppText>
            <SearchBox
              label="Search for the word"
              hint="Search for the word"
              text={text}
              onChange={setText}
            />
          </>
        }
        renderItem={({ item }) => (
          <RuledRow onPress={() => onChoose(item.id)}>
            <FaceLines
              card={{
                ...wordItem(item.id),
                headword: item.headword,
                reading: item.reading,
                meaning: item.meaning,
              }}
              remark={String(item.id) === match.card.key ? 'Chosen' : (item.level ?? '')}
            />
          </RuledRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  asked: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
