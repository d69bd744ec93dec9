import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { importCards, undoImport } from '../../context/import/importActions.js';
import { useListPreview } from '../../context/import/useListPreview.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { importReport } from '../../core/import/importReport.js';
import { countOf } from '../../core/text/wording.js';
import { ListPreview } from './ListPreview.js';
import { ListSource } from './ListSource.js';

/** @import { Receipt } from '../../context/import/importActions.js' */

const TITLE = 'Import words';

/** @param {import('../../navigations/routes.js').StackProps<'Import'>} props */
export function ImportScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { newPerDay } = useSettings();
  const { source, percent, preview, problem, read, readFile } = useListPreview();
  const [pasted, setPasted] = useState('');
  const [saving, setSaving] = useState('');
  const [done, setDone] = useState(
    /** @type {(Receipt & { as: 'new' | 'known' }) | null} */ (null),
  );

  /** @param {import('../../core/review/card.js').NewCard[]} cards @param {'new' | 'known'} as */
  async function add(cards, as) {
    setSaving(`Saving ${countOf(cards.length, 'card')}…`);
    const receipt = await dispatch(importCards(cards, as));
    if (receipt) setDone({ ...receipt, as });
    setSaving('');
  }
  /** @param {Receipt} receipt */
  async function undo(receipt) {
    setSaving('Undoing the import…');
    if (await dispatch(undoImport(receipt))) setDone(null);
    setSaving('');
  }

  if (saving) {
    return (
      <Screen title={TITLE} onBack={navigation.goBack}>
        <Page>
          <Message title={saving}>
            <ActivityIndicator aria-label={saving} size="large" color={colors.primary} />
          </Message>
        </Page>
      </Screen>
    );
  }
  if (done) {
    const counts = { added: done.added.length, marked: done.marked.length };
    return (
      <Screen
        title={TITLE}
        onBack={navigation.goBack}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <Page>
          <Message {...importReport(done.as, counts, newPerDay)}>
            <Button kind="plain" label="Undo the import" onPress={() => undo(done)} />
          </Message>
        </Page>
      </Screen>
    );
  }
  if (!source) {
    return (
      <ListSource
        title={TITLE}
        problem={problem}
        pasted={pasted}
        onPaste={setPasted}
        onReadPasted={() => read({ name: 'Your list', text: pasted })}
        onReadFile={readFile}
        onBack={navigation.goBack}
      />
    );
  }
  if (preview) {
    return (
      <ListPreview name={source.name} preview={preview} onAdd={add} onBack={() => read(null)} />
    );
  }
  return (
    <Screen title={TITLE} onBack={() => read(null)}>
      <Page>
        <Message title="Looking up your words…" text={source.name}>
          <ProgressBar label="Words looked up" percent={percent} />
        </Message>
      </Page>
    </Screen>
  );
}
