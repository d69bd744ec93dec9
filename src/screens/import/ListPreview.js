import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FaceLines } from '../../components/deck/FaceLines.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { Choice } from '../../components/ui/Choice.js';
import { List } from '../../components/ui/List.js';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Toggle } from '../../components/ui/Toggle.js';
import { useContentInfo } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { sortMatches } from '../../core/import/matches.js';
import { previewNotes } from '../../core/import/previewNotes.js';
import { countOf } from '../../core/text/wording.js';
import { MatchEditor } from './MatchEditor.js';

/** @import { Correction, Group, Match } from '../../core/import/matches.js' */

/** @type {Record<Group, { name: string, text: string }>} */
const GROUPS = {
  doubtful: { name: 'to check', text: 'Another word may be meant. Tap a row to choose.' },
  matched: {
    name: 'matched',
    text: 'These keep your text, beside the dictionary’s entry. Tap a row to change it.',
  },
  own: { name: 'not found', text: 'These become cards of your own, as your list has them.' },
  inDeck: { name: 'in your deck', text: 'These keep the text that their cards have.' },
  repeated: {
    name: 'repeated',
    text: 'Each joins the card of its earlier row, with all that it says.',
  },
  leftOut: { name: 'left out', text: 'Tap a row to bring it back.' },
};

const OWN_LABEL = 'Add the words that were not found';

/** Says so where the card will not show the word as the list has it. @param {Match} match */
function remarkOn({ row, card }) {
  if (row.word !== (card.spelling ?? card.headword)) return `for ${row.word.slice(0, 20)}`;
  return card.meaning ? '' : 'No meaning given';
}

/**
 * What a list holds, before anything is stored.
 * @param {object} props
 * @param {import('../../context/import/readSource.js').ListSource} props.source
 * @param {Match[]} props.matches
 * @param {boolean | null} props.wantsOwn Whether words that were not found become cards, if the learner has said.
 * @param {(wantsOwn: boolean) => void} props.onWantsOwn
 * @param {(match: Match, correction: Correction) => Promise<void>} props.onCorrect
 * @param {() => void} props.onColumns
 * @param {(chosen: Match[][], as: 'new' | 'known') => void} props.onAdd
 * @param {() => void} props.onBack
 */
export function ListPreview({
  source,
  matches,
  wantsOwn,
  onWantsOwn,
  onCorrect,
  onColumns,
  onAdd,
  onBack,
}) {
  const isFull = useContentInfo().kind === 'full';
  // The starter lacks most real words, and a card of the learner's own never becomes the word.
  const addsOwn = wantsOwn ?? isFull;
  const [wanted, setWanted] = useState(/** @type {Group} */ ('doubtful'));
  const [editing, setEditing] = useState(/** @type {Match | null} */ (null));
  const { groups, chosen, newCount } = useMemo(
    () => sortMatches(matches, addsOwn),
    [matches, addsOwn],
  );
  const notes = useMemo(() => previewNotes(source.sheets, chosen), [source, chosen]);
  const filled = /** @type {Group[]} */ (Object.keys(GROUPS)).filter(
    (group) => groups[group].length,
  );
  const shown = filled.includes(wanted) ? wanted : filled[0];

  if (editing) {
    /** @param {Correction} correction */
    const finish = async (correction) => {
      await onCorrect(editing, correction);
      setEditing(null);
    };
    return <MatchEditor match={editing} onChoose={finish} onBack={() => setEditing(null)} />;
  }
  const header = (
    <View style={styles.header}>
      <View style={styles.notes}>
        <AppText role="heading" aria-level={2} variant="heading">
          {countOf(newCount, 'card')} to add
        </AppText>
        {[
          `${source.name} has ${countOf(matches.length, source.collection ? 'note' : 'row')}.`,
          ...notes,
        ].map((note, at) => (
          <AppText key={at} variant="small" color="muted">
            {note}
          </AppText>
        ))}
      </View>
      {matches.some(({ card }) => card.kind === 'own') && (
        <SettingRow
          label={OWN_LABEL}
          hint={
            isFull
              ? undefined
              : 'Only the starter dictionary is here so far, and it lacks most words. Import the list again once you have the full one.'
          }
        >
          <Toggle label={OWN_LABEL} isOn={addsOwn} onChange={onWantsOwn} />
        </SettingRow>
      )}
      <Choice
        label="Rows to show"
        options={filled}
        value={shown}
        onChange={setWanted}
        nameOf={(group) => `${groups[group].length.toLocaleString('en-US')} ${GROUPS[group].name}`}
      />
      <AppText variant="small" color="muted">
        {shown === 'own' && !addsOwn ? 'These are left out.' : GROUPS[shown].text}
        {shown === 'inDeck' && source.collection && ' Each takes the longer history.'}
      </AppText>
    </View>
  );
  const footer = source.collection ? (
    <Button label="Import" disabled={chosen.length === 0} onPress={() => onAdd(chosen, 'new')} />
  ) : (
    <ButtonRow>
      <Button
        kind="secondary"
        label="Add as known"
        disabled={chosen.length === 0}
        onPress={() => onAdd(chosen, 'known')}
      />
      <Button label="Add as new" disabled={newCount === 0} onPress={() => onAdd(chosen, 'new')} />
    </ButtonRow>
  );
  return (
    <Screen
      title="Preview"
      onBack={onBack}
      action={<Button kind="plain" label="Columns" onPress={onColumns} />}
      footer={footer}
    >
      <List
        data={groups[shown]}
        renderItem={({ item }) => (
          <RuledRow onPress={() => setEditing(item)}>
            <FaceLines card={item.card} remark={remarkOn(item)} />
          </RuledRow>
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
  notes: { gap: SPACE.xs },
});
