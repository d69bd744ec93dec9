import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { mainMeaning } from '../../core/dictionary/entry.js';
import { AppText } from '../ui/AppText.js';
import { Section } from '../ui/Section.js';
import { Tappable } from '../ui/Tappable.js';
import { WordLine } from './WordLine.js';

/** @import { Word } from '../../core/dictionary/entry.js' */

/** @param {{ words: Word[], onChoose: (word: Word) => void }} props */
export const OtherMatches = ({ words, onChoose }) =>
  words.length > 0 && (
    <View style={styles.matches}>
      <Section title="It could also be">
        {words.map((word) => (
          <Tappable key={word.id} onPress={() => onChoose(word)}>
            <WordLine word={word} variant="sentence" />
            <AppText variant="small">{mainMeaning(word)}</AppText>
          </Tappable>
        ))}
      </Section>
    </View>
  );

const styles = StyleSheet.create({ matches: { paddingTop: SPACE.sm } });
