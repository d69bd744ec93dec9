import Undo2 from 'lucide-react-native/icons/undo-2';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { gradeCard, undoGrade } from '../../context/reviewActions.js';
import { useAppDispatch, useAppSelector, useQueueCounts } from '../../context/storeHooks.js';
import { cardsReady } from '../../core/queue.js';
import { Flashcard } from './Flashcard.js';
import { Summary } from './Summary.js';

/** @param {import('../../navigations/routes.js').TabProps<'Review'>} props */
export function ReviewScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const counts = useQueueCounts();
  const { current, turn, lastGrade } = useAppSelector((state) => state.review);

  const undo = (
    <IconButton
      label="Undo the last grade"
      icon={Undo2}
      disabled={!lastGrade}
      onPress={() => dispatch(undoGrade())}
    />
  );
  if (!current) {
    return (
      <Screen title="Review" action={lastGrade && undo}>
        <Summary onOpenLesson={(id) => navigation.navigate('Lesson', { id })} />
      </Screen>
    );
  }

  const { card, word } = current;
  return (
    <Flashcard
      key={`${turn} ${card.id}`}
      card={card}
      word={word}
      action={
        <>
          <AppText variant="small" color="muted" maxScale={1.5}>
            {cardsReady(counts)} left
          </AppText>
          {undo}
        </>
      }
      onGrade={(grade) => dispatch(gradeCard(grade, { turn, cardId: card.id }))}
      onOpenWord={() => navigation.navigate('Word', { id: word.id })}
    />
  );
}
