import xor from 'lodash/xor.js';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListPicker } from '../../components/lists/ListPicker.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { List } from '../../components/ui/List.js';
import { Message } from '../../components/ui/Message.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { markKnown, unmarkKnown } from '../../context/deck/knownActions.js';
import { notify } from '../../context/host/notices.js';
import { useUnknownWords } from '../../context/news/unknownWords.js';
import { useStarts } from '../../context/placement/placementQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { whenKnownReturn } from '../../core/deck/known.js';
import { countOf } from '../../core/text/wording.js';
import { UnknownWordRow } from './UnknownWordRow.js';

/** @import { NewCard } from '../../core/review/card.js' */

/** Below this share, the app has more likely not been told what the learner knows. */
const DOUBTFUL_SHARE = 50;

/** @param {number} marked @param {number} chosen */
const reportOf = (marked, chosen) =>
  [
    marked > 0 &&
      `${countOf(marked, 'word')} marked as known, with a check ${whenKnownReturn(marked)}.`,
    marked < chosen && 'Words that you have begun or suspended stay as they are.',
  ]
    .filter(Boolean)
    .join(' ');

/** @param {import('../../navigations/routes.js').StackProps<'UnknownWords'>} props */
export function UnknownWordsScreen({ navigation, route: { params } }) {
  const dispatch = useAppDispatch();
  const { percent, words, share } = useUnknownWords({ ...params, id: params.id ?? '' });
  const isUnplaced = useStarts(undefined)?.length === 0;
  const [ticked, setTicked] = useState(/** @type {number[]} */ ([]));
  const [marked, setMarked] = useState(/** @type {NewCard[]} */ ([]));
  const [listed, setListed] = useState(/** @type {{ cards: NewCard[] } | null} */ (null));
  const toggle = useCallback((/** @type {number} */ id) => setTicked((ids) => xor(ids, [id])), []);

  const frame = { title: 'Unknown words', onBack: navigation.goBack };
  if (!words) {
    return (
      <Screen {...frame}>
        <Page>
          <Message title="Counting the words…">
            <ProgressBar label="Counting the words" percent={percent} />
          </Message>
        </Page>
      </Screen>
    );
  }

  const isTicked = new Set(ticked);
  const chosen = words.filter(({ id }) => isTicked.has(id));
  const cards = (chosen.length ? chosen : words).map(({ card }) => card);
  async function mark() {
    const changed = await dispatch(markKnown(cards));
    if (!changed) return;
    setTicked([]);
    setMarked(changed);
    notify(reportOf(changed.length, cards.length));
  }
  const undo = async () => (await dispatch(unmarkKnown(marked))) && setMarked([]);
  const undoButton = marked.length > 0 && (
    <Button
      kind="secondary"
      label={`${countOf(marked.length, 'word')} known · Undo`}
      onPress={undo}
    />
  );

  if (words.length === 0) {
    return (
      <Screen {...frame} footer={undoButton}>
        <Page>
          <Message title="No unknown words" text="Go back and read it." />
        </Page>
      </Screen>
    );
  }
  const buttons = [
    chosen.length > 0 ? (
      <Button key="mark" kind="secondary" label="I know these" onPress={mark} />
    ) : (
      undoButton
    ),
    <Button
      key="list"
      label={`Add ${chosen.length || 'all'} to a list`}
      onPress={() => setListed({ cards })}
    />,
  ];
  return (
    <Screen {...frame} footer={<ButtonRow>{buttons.filter(Boolean)}</ButtonRow>}>
      <List
        data={words}
        extraData={ticked}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <UnknownWordRow word={item} isChosen={isTicked.has(item.id)} onToggle={toggle} />
        )}
        windowSize={7}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="small" color="muted" style={styles.summary}>
              {countOf(words.length, 'word')}, most frequent first. You know {share}% of the text.
            </AppText>
            <Button
              kind="plain"
              label={chosen.length ? 'Select none' : 'Select all'}
              onPress={() => setTicked(chosen.length ? [] : words.map(({ id }) => id))}
            />
            {isUnplaced && Number(share) < DOUBTFUL_SHARE && (
              <Button
                kind="plain"
                label="Know more than this? Find my level"
                style={styles.placement}
                onPress={() => navigation.navigate('Placement')}
              />
            )}
          </View>
        }
      />
      <ListPicker
        listed={listed}
        suggestion="New words of a text"
        onAdded={() => setTicked([])}
        onClose={() => setListed(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: SPACE.lg },
  placement: { flexShrink: 1, paddingLeft: 0 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
