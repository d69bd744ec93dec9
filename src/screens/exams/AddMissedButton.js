import { Button } from '../../components/ui/Button.js';
import { addLinked } from '../../context/exams/examActions.js';
import { notify } from '../../context/host/notices.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { linksOf } from '../../core/exams/result.js';
import { addedReport } from '../../core/tests/mockTest.js';

/** Makes cards of the words and grammar of some questions. @param {{ missed: import('../../core/exams/paper.js').PlacedQuestion[] }} props */
export function AddMissedButton({ missed }) {
  const dispatch = useAppDispatch();
  const items = linksOf(missed);
  async function add() {
    const saved = await dispatch(addLinked(items));
    if (saved) notify(addedReport(saved.added, items.length));
  }
  return (
    items.length > 0 && (
      <Button kind="secondary" label={`Add ${items.length} missed to flashcards`} onPress={add} />
    )
  );
}
