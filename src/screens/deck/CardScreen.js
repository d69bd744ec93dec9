import BookOpen from 'lucide-react-native/icons/book-open';
import { CardKnownButton } from '../../components/deck/KnownButton.js';
import { FacePanel } from '../../components/japanese/FacePanel.js';
import { AppText } from '../../components/ui/AppText.js';
import { Figures } from '../../components/ui/Figures.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { useCardWithHistory } from '../../context/deck/deckQueries.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { cardStatus } from '../../core/deck/cardStatus.js';
import { KINDS } from '../../core/kinds.js';
import { faceOf } from '../../core/review/cardContent.js';
import { WAYS } from '../../core/review/ways.js';
import { CardActions } from './CardActions.js';
import { CardHistory } from './CardHistory.js';
import { NoteField } from './NoteField.js';

/** @param {import('../../navigations/routes.js').StackProps<'Card'>} props */
export function CardScreen({ navigation, route: { params } }) {
  const found = useCardWithHistory({ kind: params.kind, key: params.item });
  const { now, ways } = useQueueCounts();
  const openItem = useOpenItem();
  if (!found) {
    return (
      <Screen title="Card" onBack={navigation.goBack}>
        <Page>{found === null && <Message title="This card is not in your deck" />}</Page>
      </Screen>
    );
  }

  const { card, further } = found;
  return (
    <Screen
      title="Card"
      onBack={navigation.goBack}
      action={
        KINDS[card.kind].screenOf && (
          <IconButton
            icon={BookOpen}
            label={`Open the ${KINDS[card.kind].one}`}
            onPress={() => openItem(card)}
          />
        )
      }
      footer={
        <CardActions cards={[card]} onDone={(done) => done === 'removed' && navigation.goBack()} />
      }
    >
      <Page>
        <FacePanel face={faceOf({ card, subject: null })} />
        <Section title="Your note">
          {/* A card that is added again can get the id that it had. */}
          <NoteField key={`${card.deckId} ${card.createdAt}`} card={card} />
        </Section>
        <Section title={`Schedule · ${cardStatus(card, now).text}`}>
          <Figures
            figures={[
              { label: 'Reviews', value: card.reviews },
              { label: 'Missed', value: card.lapses },
              { label: 'Interval, days', value: card.intervalDays },
            ]}
          />
          {further.map((other) => (
            <AppText key={other.id} color="muted" centered>
              {WAYS[other.way].name} ·{' '}
              {ways.includes(other.way) ? cardStatus(other, now).text : 'Waiting'}
            </AppText>
          ))}
          <CardKnownButton scope={[card]} card={card} />
        </Section>
        <Section title="History">
          <CardHistory {...found} />
        </Section>
      </Page>
    </Screen>
  );
}
