import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { ListNameField } from '../../components/lists/ListNameField.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { Dialog } from '../../components/ui/Dialog.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { deleteList, renameList } from '../../context/lists/listActions.js';
import { useLists } from '../../context/lists/listQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { CardBrowser } from '../deck/CardBrowser.js';
import { ExportButton } from '../deck/ExportButton.js';

/** @param {import('../../navigations/routes.js').StackProps<'List'>} props */
export function ListScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const [isEditing, setEditing] = useState(false);
  const lists = useLists(undefined);
  const list = lists?.find(({ id }) => id === route.params.id);
  if (!lists || !list) {
    return (
      <Screen title="List" onBack={navigation.goBack}>
        <Page>{lists && <Message title="There is no such list" />}</Page>
      </Screen>
    );
  }

  const { id, name, size } = list;
  const stopEditing = () => setEditing(false);
  return (
    <>
      <CardBrowser
        title={name}
        listId={id}
        action={
          <IconButton label="Rename or delete" icon={Pencil} onPress={() => setEditing(true)} />
        }
        footer={
          size > 0 && (
            <ButtonRow>
              <ExportButton list={list} />
              <Button
                kind="secondary"
                label="Listen"
                onPress={() => navigation.navigate('Listen', { list: id })}
              />
              <Button
                label="Practise"
                onPress={() => navigation.navigate('ListPractice', { id })}
              />
            </ButtonRow>
          )
        }
      />
      <Dialog isOpen={isEditing} title="Edit the list" onClose={stopEditing}>
        <ListNameField
          label="Name"
          action="Rename"
          first={name}
          taken={lists.filter((other) => other !== list).map((other) => other.name)}
          onDone={async (newName) => (await dispatch(renameList(id, newName))) && stopEditing()}
        />
        <Button
          kind="danger"
          label="Delete the list"
          onPress={async () => (await dispatch(deleteList(id))) && navigation.goBack()}
        />
        <AppText variant="small" color="muted" centered>
          Its cards stay in your deck.
        </AppText>
      </Dialog>
    </>
  );
}
