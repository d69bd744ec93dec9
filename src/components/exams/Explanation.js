import { StyleSheet, View } from 'react-native';
import { useLinked } from '../../context/exams/examQueries.js';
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

/** @param {{ question: import('../../core/exams/paper.js').ExamQuestion } & Pick<import('react-native').ViewProps, 'onLayout'>} props */
export const Explanation = ({ question: { why, links }, onLayout }) => (
  <>
    <View testID="explanation" onLayout={onLayout}>
      <AppText>{why}</AppText>
    </View>
    {links.length > 0 && (
      <View>
        <LinkedItems items={links} />
      </View>
    )}
  </>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
