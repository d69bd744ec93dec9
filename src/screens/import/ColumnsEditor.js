import { useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { nameOfColumn, ROLES } from '../../core/import/columns.js';

/** @import { Sheet } from '../../core/import/readList.js' */

const CHOICES = /** @type {(keyof typeof ROLES)[]} */ (Object.keys(ROLES));

/** @param {{ sheets: Sheet[], onDone: (sheets: Sheet[]) => void, onBack: () => void }} props */
export function ColumnsEditor({ sheets: given, onDone, onBack }) {
  const [sheets, setSheets] = useState(given);
  /** @param {Sheet} sheet @param {number} index @param {keyof typeof ROLES} role */
  function change(sheet, index, role) {
    const columns = sheet.columns.map((column) =>
      column.index === index ? { ...column, role } : column,
    );
    setSheets(sheets.map((other) => (other === sheet ? { ...sheet, columns } : other)));
  }
  return (
    <Screen
      title="Columns"
      onBack={onBack}
      footer={<Button label="Use these columns" onPress={() => onDone(sheets)} />}
    >
      <Page>
        {sheets.flatMap((sheet, at) =>
          sheet.columns.map((column) => {
            const { index, sample, role } = column;
            const title = [sheet.name, nameOfColumn(column)].filter(Boolean).join(' · ');
            return (
              role !== 'item' && (
                <Section key={`${at} ${index}`} title={title}>
                  <AppText numberOfLines={2}>{sample}</AppText>
                  <Choice
                    label={title}
                    inThirds
                    options={CHOICES}
                    nameOf={(choice) => ROLES[choice]}
                    value={role}
                    onChange={(chosen) => change(sheet, index, chosen)}
                  />
                </Section>
              )
            );
          }),
        )}
      </Page>
    </Screen>
  );
}
