import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { reportError } from '../../context/host/errors.js';
import { notify } from '../../context/host/notices.js';
import { IconButton } from '../ui/IconButton.js';
import { ListPicker } from './ListPicker.js';

/** @import { Listed } from '../../context/lists/listActions.js' */

/** @param {{ find: () => Promise<Listed> }} props `find` is called at the tap, so that nothing is read before. */
export function ListButton({ find }) {
  const [listed, setListed] = useState(/** @type {Listed | null} */ (null));
  /** @param {Listed} found */
  const offer = (found) =>
    Object.values(found)[0].length ? setListed(found) : notify('There is nothing to add.');
  return (
    <>
      <IconButton
        label="Add to a list"
        icon={ListPlus}
        onPress={() => find().then(offer, (error) => reportError('find the words', error))}
      />
      <ListPicker listed={listed} onClose={() => setListed(null)} />
    </>
  );
}
