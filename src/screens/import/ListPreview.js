import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FaceLines } from '../../components/deck/FaceLines.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { Choice } from '../../components/ui/Choice.js';
import { List } from '../../components/ui/List.js';
import { Screen } from '../../components/ui/Screen.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Toggle } from '../../components/ui/Toggle.js';
import { useContentInfo } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { countOf } from '../../core/text/wording.js';

const GROUPS = {
  matched: { name: 'matched', text: 'These were found in the dictionary.' },
  own: { name: 'not found', text: 'These become cards of your own, as your list has them.' },
  inDeck: {
    name: 'in your deck',
    text: 'These keep their cards. “Add as known” marks those that are still new and not suspended.',
  },
  repeated: { name: 'repeated', text: 'These are in the list more than once, and get one card.' },
};

const HEADINGS_NAMED = 3;

/** They become no cards, so the learner is told of them. @param {string[]} headings */
function nameHeadings(headings) {
  const named = headings.slice(0, HEADINGS_NAMED).map((heading) => `“${heading}”`);
  const more = headings.length > named.length ? ' and others' : '';
  return `${countOf(headings.length, 'heading')}: ${named.join(', ')}${more}`;
}

const OWN_LABEL = 'Add the words that were not found';

/**
 * What a list holds, before anything is stored.
 * @param {object} props
 * @param {string} props.name
 * @param {import('../../context/import/importReads.js').Preview} props.preview
 * @param {(cards: import('../../core/review/card.js').NewCard[], as: 'new' | 'known') => void} props.onAdd
 * @param {() => void} props.onBack
 */
export function ListPreview({ name, preview: { headings, groups, cards }, onAdd, onBack }) {
  const { colors } = useTheme();
  const isFull = useContentInfo().kind === 'full';
  const filled = /** @type {(keyof typeof GROUPS)[]} */ (Object.keys(GROUPS)).filter(
    (group) => groups[group].length,
  );
  const [shown, setShown] = useState(filled[0]);
  // The starter lacks most real words, and a card of the learner's own never becomes the word.
  const [addsOwn, setAddsOwn] = useState(isFull);

  const leftOut = new Set(addsOwn ? [] : groups.own);
  const chosen = () => cards.filter((card) => !leftOut.has(card));
  const toAdd = groups.matched.length + groups.own.length - leftOut.size;
  const rowCount = cards.length + groups.repeated.length;

  const header = (
    <View style={styles.header}>
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {countOf(toAdd, 'card')} to add
        </AppText>
        <AppText variant="small" color="muted">
          {name} has {countOf(rowCount, 'row')}
          {headings.length > 0 && ` and ${nameHeadings(headings)}`}.
        </AppText>
      </View>
      {groups.own.length > 0 && (
        <SettingRow
          label={OWN_LABEL}
          hint={
            isFull
              ? undefined
              : 'Only the starter dictionary is here so far, and it lacks most words. Import the list again once you have the full one.'
          }
        >
          <Toggle label={OWN_LABEL} isOn={addsOwn} onChange={setAddsOwn} />
        </SettingRow>
      )}
      <Choice
        label="Rows to show"
        options={filled}
        value={shown}
        onChange={setShown}
        nameOf={(group) => `${groups[group].length.toLocaleString('en-US')} ${GROUPS[group].name}`}
      />
      <AppText variant="small" color="muted">
        {shown === 'own' && !addsOwn ? 'These are left out.' : GROUPS[shown].text}
      </AppText>
    </View>
  );
  return (
    <Screen
      title="Preview"
      onBack={onBack}
      footer={
        <ButtonRow>
          <Button
            kind="secondary"
            label="Add as known"
            disabled={toAdd + groups.inDeck.length === 0}
            onPress={() => onAdd(chosen(), 'known')}
          />
          <Button
            label="Add as new"
            disabled={toAdd === 0}
            onPress={() => onAdd(chosen(), 'new')}
          />
        </ButtonRow>
      }
    >
      <List
        tabIndex={0}
        data={groups[shown]}
        renderItem={({ item }) => (
          <View accessible style={[styles.row, { borderColor: colors.hairline }]}>
            <FaceLines card={item} remark={item.meaning ? '' : 'No meaning given'} />
          </View>
        )}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={header}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  row: { marginHorizontal: SPACE.lg, borderTopWidth: 1 },
});
