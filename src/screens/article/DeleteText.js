import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { deleteArticle } from '../../context/news/newsActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';

/** @param {{ id: string, onDeleted: () => void }} props */
export function DeleteText({ id, onDeleted }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton label="Delete this text" icon={Trash} onPress={() => setAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        title="Delete this text?"
        text="The cards that you made from it stay."
        confirmLabel="Delete text"
        onConfirm={async () =>
          (await dispatch(deleteArticle({ source: 'own', id }))) && onDeleted()
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
