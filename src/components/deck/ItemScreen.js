import { useItemPage } from '../../context/deck/deckQueries.js';
import { useNoteLookup } from '../../context/lookup/recentLookups.js';
import { KINDS } from '../../core/kinds.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { FacePanel } from '../japanese/FacePanel.js';
import { ListButton } from '../lists/ListButton.js';
import { AppText } from '../ui/AppText.js';
import { Message } from '../ui/Message.js';
import { Page, Screen } from '../ui/Screen.js';
import { ItemActions } from './ItemActions.js';

/**
 * The frame of an item's own screen. Where the dictionary has lost the item, its
 * card stands in.
 * @template {import('../../core/subject.js').Subject['kind']} Kind
 * @param {object} props
 * @param {string} props.title
 * @param {{ kind: Kind, key: string }} props.item
 * @param {() => void} props.onBack
 * @param {(subject: SubjectOf<Kind>) => Partial<import('../../core/review/card.js').NewCard>} [props.extrasOf]
 * @param {(subject: SubjectOf<Kind>) => React.ReactNode} props.children
 */
export function ItemScreen({ title, item, onBack, extrasOf, children }) {
  const page = useItemPage(item);
  const subject = /** @type {SubjectOf<Kind> | null | undefined} */ (page?.subject);
  useNoteLookup(subject);
  const card = page?.card;
  const newCard = subject ? { ...subject, ...extrasOf?.(subject) } : card;
  return (
    <Screen
      title={title}
      onBack={onBack}
      action={newCard && <ListButton find={async () => ({ cards: [newCard] })} />}
      footer={page && newCard && <ItemActions newCard={newCard} card={page.card} />}
    >
      {subject && <Page key={item.key}>{children(subject)}</Page>}
      {subject === null && (
        <Page>
          {card ? (
            <>
              <FacePanel face={card} />
              <AppText color="muted">
                The dictionary does not have this {KINDS[item.kind].one}, so this is what your card
                remembers of it.
              </AppText>
            </>
          ) : (
            <Message title={`This ${KINDS[item.kind].one} is not in the dictionary`} />
          )}
          <StarterNotice />
        </Page>
      )}
    </Screen>
  );
}

/**
 * @template Kind
 * @typedef {Extract<import('../../core/subject.js').Subject, { kind: Kind }>} SubjectOf
 */
