import { useMemo, useState } from 'react';
import { DiscardGuard } from '../../components/ui/DiscardGuard.js';
import { useLongJob } from '../../components/ui/LongJob.js';
import { Message } from '../../components/ui/Message.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { notify } from '../../context/host/notices.js';
import { importMatches, undoImport } from '../../context/import/importActions.js';
import { useListPreview } from '../../context/import/useListPreview.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { countOf } from '../../core/text/wording.js';
import { ColumnsEditor } from './ColumnsEditor.js';
import { DeckChooser, deckOf } from './DeckChooser.js';
import { ImportDone } from './ImportDone.js';
import { ListPreview } from './ListPreview.js';
import { ListSource } from './ListSource.js';

/** @import { Outcome } from '../../context/import/importActions.js' */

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
  const {
    source,
    setSource,
    opening,
    percent,
    matches: all,
    correct,
    problem,
    readPaste,
    readFile,
  } = useListPreview();
  const job = useLongJob();
  const [pasted, setPasted] = useState('');
  const [task, setTask] = useState('');
  const [isEditingColumns, setEditingColumns] = useState(false);
  const [skippedDecks, setSkippedDecks] = useState(/** @type {string[] | null} */ (null));
  const [wantsOwn, setWantsOwn] = useState(/** @type {boolean | null} */ (null));
  const [done, setDone] = useState(/** @type {Outcome | null} */ (null));
  const matches = useMemo(
    () => all?.filter((match) => !skippedDecks?.includes(deckOf(match))),
    [all, skippedDecks],
  );
  const leave = navigation.goBack;

  /** @param {import('../../core/import/matches.js').Match[][]} chosen @param {'new' | 'known'} as */
  async function add(chosen, as) {
    setTask(`Saving ${countOf(chosen.length, 'card')}`);
    const outcome = await job.run((onProgress) =>
      dispatch(importMatches(chosen, source?.collection ?? as, onProgress)),
    );
    if (!outcome) return;
    if (navigation.isFocused()) setDone(outcome);
    else notify(`${outcome.report.title}.`);
  }
  /** @param {Outcome} outcome */
  async function undo(outcome) {
    setTask('Undoing the import');
    if (await job.run((onProgress) => dispatch(undoImport(outcome.receipt, onProgress))))
      setDone(null);
  }
  function startAgain() {
    setSource(null);
    setSkippedDecks(null);
    setWantsOwn(null);
  }

  function step() {
    if (job.percent !== null) return <Working task={task} percent={job.percent} onBack={leave} />;
    if (opening !== null)
      return <Working task="Opening the package" percent={opening} onBack={leave} />;
    if (!source) {
      return (
        <ListSource
          title={TITLE}
          problem={problem}
          pasted={pasted}
          onPaste={setPasted}
          onReadPasted={() => readPaste(pasted)}
          onReadFile={readFile}
          onBack={leave}
        />
      );
    }
    if (done)
      return (
        <ImportDone
          title={TITLE}
          {...done}
          fileName={source.name}
          onUndo={() => undo(done)}
          onLeave={leave}
        />
      );
    if (!all || !matches)
      return (
        <Working
          task="Looking up your words"
          text={source.name}
          percent={percent}
          onBack={startAgain}
        />
      );
    if (!skippedDecks && all.some((match) => deckOf(match) !== deckOf(all[0]))) {
      return <DeckChooser matches={all} onDone={setSkippedDecks} onBack={startAgain} />;
    }
    if (isEditingColumns) {
      /** @param {typeof source.sheets} sheets */
      const apply = (sheets) => {
        setEditingColumns(false);
        if (sheets !== source.sheets) setSource({ ...source, sheets });
      };
      return (
        <ColumnsEditor sheets={source.sheets} onDone={apply} onBack={() => apply(source.sheets)} />
      );
    }
    return (
      <ListPreview
        source={source}
        matches={matches}
        wantsOwn={wantsOwn}
        onWantsOwn={setWantsOwn}
        onCorrect={correct}
        onColumns={() => setEditingColumns(true)}
        onAdd={add}
        onBack={startAgain}
      />
    );
  }
  return (
    <>
      {step()}
      <DiscardGuard isOn={/\S/.test(pasted) && job.percent === null && !done} what="list" />
    </>
  );
}
