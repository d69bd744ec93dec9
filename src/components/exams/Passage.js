import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { CELL_BREAK } from '../../core/exams/examText.js';
import { isSpeaker, SPEAKERS } from '../../core/exams/paper.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { List } from '../ui/List.js';
import { ExamText } from './ExamText.js';

/** @import { QuestionSet, TextLine } from '../../core/exams/paper.js' */

/** @param {{ line: TextLine, isHeading: boolean, isTappable: boolean }} props */
function TableRow({ line, isHeading, isTappable }) {
  const { colors } = useTheme();
  const look = {
    borderColor: colors.hairline,
    backgroundColor: isHeading ? colors.sunken : undefined,
  };
  return (
    <View style={styles.row}>
      {line.markup.split(CELL_BREAK).map((markup, index) => (
        <View key={index} style={[styles.cell, look]}>
          <ExamText markup={markup.trim()} isTappable={isTappable} />
        </View>
      ))}
    </View>
  );
}

/** @param {{ line: TextLine, isTappable: boolean }} props */
function Paragraph({ line: { role, markup }, isTappable }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, styles.paragraph]}>
      {isSpeaker(role) && (
        <AppText variant="inline" color="primary" style={styles.speaker}>
          {SPEAKERS[role]}
        </AppText>
      )}
      <View
        style={[styles.fill, role === 'head' && [styles.head, { borderColor: colors.outline }]]}
      >
        <ExamText markup={markup} isTappable={isTappable} />
      </View>
    </View>
  );
}

/**
 * A set's passage or script. Once it is open, its words can be tapped and its translation shown.
 * @param {{ set: QuestionSet, isOpen: boolean, header?: React.ReactNode }} props
 */
export function Passage({ set: { scene, lines }, isOpen, header }) {
  const [isTranslated, setTranslated] = useState(false);
  /** @type {TextLine[]} */
  const rows = scene?.markup ? [{ ...scene, role: 'text' }, ...lines] : lines;

  /** @param {{ item: TextLine, index: number }} row */
  const renderItem = ({ item, index }) => (
    <>
      {item.role === 'cells' ? (
        <TableRow line={item} isHeading={rows[index - 1]?.role !== 'cells'} isTappable={isOpen} />
      ) : (
        <Paragraph line={item} isTappable={isOpen} />
      )}
      {isTranslated && item.english !== '' && (
        <AppText variant="small" color="muted">
          {item.english}
        </AppText>
      )}
    </>
  );
  return (
    <List
      testID="passage"
      tabIndex={0}
      data={rows}
      renderItem={renderItem}
      initialNumToRender={4}
      style={styles.fill}
      contentContainerStyle={styles.page}
      ListHeaderComponent={
        isOpen ? (
          <View style={styles.tools}>
            {header}
            <Button
              kind="plain"
              label={isTranslated ? 'Hide translation' : 'Translation'}
              onPress={() => setTranslated(!isTranslated)}
            />
          </View>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  row: { flexDirection: 'row' },
  paragraph: { gap: SPACE.sm, paddingVertical: SPACE.xs },
  head: { borderBottomWidth: 1 },
  speaker: { paddingTop: 2 },
  cell: { flex: 1, padding: SPACE.xs, borderWidth: StyleSheet.hairlineWidth },
});
