import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { DiscardGuard } from '../../components/ui/DiscardGuard.js';
import { Message } from '../../components/ui/Message.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { notify } from '../../context/host/notices.js';
import { importCards, undoImport } from '../../context/import/importActions.js';
import { useListPreview } from '../../context/import/useListPreview.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { importReport } from '../../core/import/importReport.js';
import { countOf } from '../../core/text/wording.js';
import { ListPreview } from './ListPreview.js';
import { ListSource } from './ListSource.js';

/**
 * @import { Receipt } from '../../context/import/importActions.js'
 * @import { OnProgress } from '../../context/import/importReads.js'
 *
 * @typedef {Receipt & { report: ReturnType<typeof importReport> }} Done
 */

const TITLE = 'Import words';

/** @param {{ task: string, text?: string, percent: number, onBack: () => void }} props */
const Working = ({ task, text, percent, onBack }) => (
  <Screen title={TITLE} onBack={onBack}>
    <Page>
      <Message title={`${task}…`} text={text}>
        <ProgressBar label={task} percent={percent} />
      </Message>
    </Page>
  </Screen>
);

/** @param {import('../../navigations/routes.js').StackProps<'Import'>} props */
export function ImportScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const { newPerDay } = useSettings();
  const { source, percent, preview, problem, read, readFile } = useListPreview();
  const [pasted, setPasted] = useState('');
  const [task, setTask] = useState('');
  const [percentSaved, setPercentSaved] = useState(0);
  const [done, setDone] = useState(/** @type {Done | null} */ (null));

  /**
   * @template Result
   * @param {string} name @param {(onProgress: OnProgress) => Promise<Result>} write
   */
  function save(name, write) {
    setTask(name);
    setPercentSaved(0);
    return write((fraction) => setPercentSaved(Math.floor(100 * fraction)));
  }
  /** @param {import('../../core/review/card.js').NewCard[]} cards @param {'new' | 'known'} as */
  async function add(cards, as) {
    const receipt = await save(`Saving ${countOf(cards.length, 'card')}`, (onProgress) =>
      dispatch(importCards(cards, as, onProgress)),
    );
    setTask('');
    if (!receipt) return;
    const counts = { added: receipt.added.length, marked: receipt.marked.length };
    const report = importReport(as, counts, newPerDay);
    if (navigation.isFocused()) setDone({ ...receipt, report });
    else notify(`${report.title}.`);
  }
  /** @param {Receipt} receipt */
  async function undo(receipt) {
    const isUndone = await save('Undoing the import', (onProgress) =>
      dispatch(undoImport(receipt, onProgress)),
    );
    setTask('');
    if (!isUndone) return;
    setDone(null);
    // If the full dictionary came in between, the preview has counted these cards as in the deck.
    read(source && { ...source });
  }

  function step() {
    if (task) return <Working task={task} percent={percentSaved} onBack={navigation.goBack} />;
    if (done) {
      return (
        <Screen
          title={TITLE}
          onBack={navigation.goBack}
          footer={<Button label="Done" onPress={navigation.goBack} />}
        >
          <Page>
            <Message {...done.report}>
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
    const onBack = () => read(null);
    if (preview)
      return <ListPreview name={source.name} preview={preview} onAdd={add} onBack={onBack} />;
    return (
      <Working task="Looking up your words" text={source.name} percent={percent} onBack={onBack} />
    );
  }
  return (
    <>
      {step()}
      <DiscardGuard isOn={/\S/.test(pasted) && !task && !done} what="list" />
    </>
  );
}
