import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { deleteArticle } from '../../context/news/newsActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';

/** @param {{ text: import('../../core/news/article.js').ArticleKey, onDeleted: () => void }} props */
export function DeleteText({ text, onDeleted }) {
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
        onConfirm={async () => (await dispatch(deleteArticle(text))) && onDeleted()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
