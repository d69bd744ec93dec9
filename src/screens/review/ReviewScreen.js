import { useNavigationState } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Screen } from '../../components/ui/Screen.js';
import {
  gradeCard,
  leaveReview,
  openReview,
  undoGrade,
} from '../../context/review/reviewActions.js';
import { useAppDispatch, useAppSelector, useQueueCounts } from '../../context/store/storeHooks.js';
import { cardsReady } from '../../core/review/queue.js';
import { Flashcard } from './Flashcard.js';
import { Summary } from './Summary.js';

/** @param {import('../../navigations/routes.js').TabProps<'Review'>} props */
export function ReviewScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const counts = useQueueCounts();
  const current = useAppSelector(({ review }) => review.current);
  const turn = useAppSelector(({ review }) => review.turn);
  const canUndo = useAppSelector(({ review }) => review.lastGrade !== null);
  const [isTyping, setTyping] = useState(false);

  // Not its focus: a look at a word does not end the sitting.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index].name === 'Review');
  useEffect(() => {
    if (!isOpenTab) return undefined;
    dispatch(openReview());
    return () => void dispatch(leaveReview());
  }, [dispatch, isOpenTab]);

  const undo = (
    <IconButton
      label="Undo the last grade"
      icon={Undo2}
      disabled={!canUndo}
      onPress={() => dispatch(undoGrade())}
    />
  );
  const openDeck = () => navigation.navigate('Deck');
  if (!current) {
    return (
      <Screen
        title="Review"
        action={
          <>
            {canUndo && undo}
            <Button kind="plain" icon={Library} label="Deck" onPress={openDeck} />
          </>
        }
      >
        <Summary onOpenLesson={(id) => navigation.navigate('Lesson', { id })} />
      </Screen>
    );
  }
  return (
    <Flashcard
      key={`${turn} ${current.card.id}`}
      {...current}
      isTyping={isTyping}
      onTyping={setTyping}
      action={
        <>
          <AppText variant="small" color="muted" maxScale={1.5}>
            {cardsReady(counts)} left
          </AppText>
          {undo}
          <IconButton label="Deck" icon={Library} onPress={openDeck} />
        </>
      }
      onGrade={(grade) => dispatch(gradeCard(grade, { turn, cardId: current.card.id }))}
    />
  );
}
