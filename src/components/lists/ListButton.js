import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { reportError } from '../../context/host/errors.js';
import { notify } from '../../context/host/notices.js';
import { IconButton } from '../ui/IconButton.js';
import { ListPicker } from './ListPicker.js';

/** @import { Listed } from '../../context/lists/listActions.js' */

/**
 * @param {object} props
 * @param {string} [props.label]
 * @param {string} [props.suggestion] A name for a new list.
 * @param {() => Promise<Listed>} props.find Called at the tap, so that nothing is read before.
 */
export function ListButton({ label = 'Add to a list', suggestion, find }) {
  const [listed, setListed] = useState(/** @type {Listed | null} */ (null));
  /** @param {Listed} found */
  const offer = (found) =>
    Object.values(found)[0].length ? setListed(found) : notify('There is nothing to add.');
  return (
    <>
      <IconButton
        label={label}
        icon={ListPlus}
        onPress={() => find().then(offer, (error) => reportError('find the words', error))}
      />
      <ListPicker listed={listed} suggestion={suggestion} onClose={() => setListed(null)} />
    </>
  );
}
