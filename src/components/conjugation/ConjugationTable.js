import groupBy from 'lodash/groupBy.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { formName } from '../../core/conjugation/forms.js';
import { conjugationTable } from '../../core/conjugation/table.js';
import { grammarItem } from '../../core/grammar/point.js';
import { romanize } from '../../core/text/romanize.js';
import { Sentence } from '../japanese/Sentence.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Section } from '../ui/Section.js';
import { Tappable } from '../ui/Tappable.js';
import { DrillButton } from './DrillButton.js';

/** Up to the te form. */
const ROWS_AT_FIRST = 5;

/** @param {{ cell: import('../../core/conjugation/table.js').TableCell, hasFurigana: boolean }} props */
function Cell({ cell, hasFurigana }) {
  const { largeText } = useTheme();
  const { showRomaji } = useSettings();
  const openItem = useOpenItem();
  return (
    <Tappable
      aria-label={`${formName(cell)}: ${cell.text}`}
      onPress={() => openItem(grammarItem(cell.point))}
      style={[styles.cell, !largeText && styles.half]}
    >
      <AppText variant="caption" color="primary">
        {formName(cell)}
      </AppText>
      <Sentence segments={hasFurigana ? cell.segments : [{ text: cell.text }]} variant="inline" />
      {showRomaji && (
        <AppText variant="caption" color="muted">
          {romanize(cell.readings[0])}
        </AppText>
      )}
    </Tappable>
  );
}

/**
 * A verb's or an adjective's forms, each of which opens its point. Any other word shows nothing.
 * @param {{ word: import('../../core/conjugation/table.js').ClassedWord }} props
 */
export function ConjugationTable({ word }) {
  const { colors, largeText } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const rows = Object.values(groupBy(conjugationTable(word), 'row'));
  if (rows.length === 0) return null;
  const shown = isOpen ? rows : rows.slice(0, ROWS_AT_FIRST);
  // The page's heading has given the reading, and only that of 来る changes.
  const hasFurigana = word.pos.includes('vk');
  const mayLackADoer = !word.pos.includes('vt') && shown.some(([{ needsDoer }]) => needsDoer);
  return (
    <Section title="Conjugation">
      <View style={styles.table}>
        {shown.map((cells) => (
          <View
            key={cells[0].row}
            style={[styles.row, !largeText && styles.sideBySide, { borderColor: colors.hairline }]}
          >
            {cells.map((cell) => (
              <Cell key={cell.style} cell={cell} hasFurigana={hasFurigana} />
            ))}
          </View>
        ))}
      </View>
      {mayLackADoer && (
        <AppText variant="small" color="muted">
          From “want to” on, the forms are mostly used of what someone does on purpose.
        </AppText>
      )}
      <View>
        {shown.length < rows.length && (
          <Button kind="plain" label="Show all forms" onPress={() => setOpen(true)} />
        )}
        <DrillButton />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: -SPACE.md },
  row: { borderBottomWidth: 1 },
  sideBySide: { flexDirection: 'row', columnGap: SPACE.sm },
  cell: { justifyContent: 'flex-start', paddingVertical: SPACE.sm },
  half: { flex: 1 },
});
