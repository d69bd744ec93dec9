import { notify } from '../../context/host/notices.js';
import { addToList } from '../../context/lists/listActions.js';
import { useLists } from '../../context/lists/listQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { countOf } from '../../core/text/wording.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { ListNameField } from './ListNameField.js';

/** @import { Listed } from '../../context/lists/listActions.js' */

/** @param {{ suggestion: string, onChoose: (name: string) => void }} props */
const Choices = ({ suggestion, onChoose }) => (
  <>
    <ListNameField
      label="Name a new list"
      action="Make the list"
      first={suggestion}
      onDone={onChoose}
    />
    {useLists(undefined)?.map(({ id, name }) => (
      <Button key={id} kind="secondary" label={name} onPress={() => onChoose(name)} />
    ))}
  </>
);

/**
 * Asks which list some items go into, or for the name of a new one.
 * @param {{ listed: Listed | null, suggestion?: string, onAdded?: () => void, onClose: () => void }} props It is open while `listed` is given.
 */
export function ListPicker({ listed, suggestion = '', onAdded, onClose }) {
  const dispatch = useAppDispatch();
  const count = Object.values(listed ?? {})[0]?.length ?? 0;
  /** @param {string} name */
  async function add(name) {
    onClose();
    if (listed && (await dispatch(addToList(name, listed)))) {
      notify(`${countOf(count, 'card')} added to “${name}”.`);
      onAdded?.();
    }
  }
  return (
    <Dialog isOpen={listed !== null} title="Add to a list" onClose={onClose}>
      {listed && !('deckIds' in listed) && (
        <AppText color="muted">A word that has no flashcard gets one.</AppText>
      )}
      <Choices suggestion={suggestion} onChoose={add} />
    </Dialog>
  );
}
