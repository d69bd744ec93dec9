import { StyleSheet, View } from 'react-native';
import { useLinked } from '../../context/exams/examQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { itemId } from '../../core/item.js';
import { LinkRow } from '../kanji/LinkRow.js';
import { WordLine } from '../reading/WordLine.js';
import { AppText } from '../ui/AppText.js';

/** A row that opens each word or grammar point. @param {{ items: import('../../core/item.js').Item[] }} props */
export const LinkedItems = ({ items }) =>
  useLinked(items)?.map((subject) => (
    <LinkRow key={itemId(subject)} item={subject}>
      <View style={styles.fill}>
        <WordLine word={subject} variant="inline" />
        <AppText variant="small" color="muted">
          {subject.meaning}
        </AppText>
      </View>
    </LinkRow>
  ));

/** @param {{ question: import('../../core/exams/paper.js').ExamQuestion }} props */
export const Explanation = ({ question: { why, links } }) => (
  <View testID="explanation" style={styles.explanation}>
    <AppText>{why}</AppText>
    <LinkedItems items={links} />
  </View>
);

const styles = StyleSheet.create({ explanation: { gap: SPACE.xs }, fill: { flex: 1 } });
