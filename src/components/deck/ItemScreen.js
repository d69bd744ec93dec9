import { useCard, useTally } from '../../context/deck/deckQueries.js';
import { useSubject } from '../../context/dictionary/dictionaryQueries.js';
import { itemId } from '../../core/item.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { FacePanel } from '../japanese/FacePanel.js';
import { AppText } from '../ui/AppText.js';
import { Message } from '../ui/Message.js';
import { Page, Screen } from '../ui/Screen.js';
import { ItemActions } from './ItemActions.js';

/**
 * The frame of a word's, phrase's or kanji's own screen. Where the dictionary has lost the item, its
 * card stands in.
 * @template {import('../../core/subject.js').Subject['kind']} Kind
 * @param {object} props
 * @param {string} props.title
 * @param {{ kind: Kind, key: string }} props.item
 * @param {() => void} props.onBack
 * @param {(subject: SubjectOf<Kind>) => Partial<import('../../core/review/card.js').CardExtras>} [props.extrasOf]
 * @param {(subject: SubjectOf<Kind>) => React.ReactNode} props.children
 */
export function ItemScreen({ title, item, onBack, extrasOf, children }) {
  const subject = /** @type {SubjectOf<Kind> | null | undefined} */ (useSubject(item));
  const card = useCard(item);
  const tally = useTally([item]);
  // The hooks hold their last answer while the next is read.
  const isRead = tally && card !== undefined && (!subject || itemId(subject) === itemId(item));
  const newCard = subject ? { ...subject, ...extrasOf?.(subject) } : card;
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        isRead &&
        subject !== undefined &&
        newCard && <ItemActions newCard={newCard} tally={tally} />
      }
    >
      {isRead && subject && <Page key={item.key}>{children(subject)}</Page>}
      {isRead && subject === null && (
        <Page>
          {card ? (
            <>
              <FacePanel face={card} />
              <AppText color="muted">
                The dictionary does not have this {item.kind}, so this is what your card remembers
                of it.
              </AppText>
            </>
          ) : (
            <Message title={`This ${item.kind} is not in the dictionary`} />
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
