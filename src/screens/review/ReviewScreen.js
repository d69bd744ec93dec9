import { useNavigationState } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { HeaderButton } from '../../components/ui/HeaderButton.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Screen } from '../../components/ui/Screen.js';
import {
  gradeCard,
  leaveReview,
  openReview,
  undoGrade,
} from '../../context/review/reviewActions.js';
import { goalSet } from '../../context/review/reviewSlice.js';
import { useAppDispatch, useAppSelector, useQueueCounts } from '../../context/store/storeHooks.js';
import { BACKLOG } from '../../core/review/backlog.js';
import { cardsReady } from '../../core/review/queue.js';
import { CatchUp } from './CatchUp.js';
import { Flashcard } from './Flashcard.js';
import { Summary } from './Summary.js';

/** @param {import('../../navigations/routes.js').TabProps<'Review'>} props */
export function ReviewScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const counts = useQueueCounts();
  const current = useAppSelector(({ review }) => review.current);
  const turn = useAppSelector(({ review }) => review.turn);
  const canUndo = useAppSelector(({ review }) => review.lastGrade !== null);
  const done = useAppSelector(({ review }) => review.tally.correct);
  const goal = useAppSelector(({ review }) => review.goal);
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
  const deck = <HeaderButton label="Deck" onPress={() => navigation.navigate('Deck')} />;
  const left = Math.min(cardsReady(counts), (goal ?? Infinity) - done);
  const offersPart = goal === null ? counts.due >= BACKLOG : left <= 0 && counts.due > 0;
  if (!current || offersPart) {
    return (
      <Screen
        title="Review"
        action={
          <>
            {canUndo && undo}
            {deck}
          </>
        }
      >
        {offersPart ? (
          <CatchUp
            done={goal === null ? 0 : done}
            onBegin={(size) => dispatch(goalSet(done + size))}
          />
        ) : (
          <Summary
            onOpenLesson={(id) => navigation.navigate('Lesson', { id })}
            onListen={() => navigation.navigate('Listen')}
            onOpenToday={() => navigation.navigate('Home')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Flashcard
      key={`${turn} ${current.card.id}`}
      shown={current}
      isTyping={isTyping}
      onTyping={setTyping}
      action={
        <>
          <AppText variant="small" color="muted" maxScale={1.5}>
            {left > 0 ? left : cardsReady(counts)} left
          </AppText>
          {undo}
          {deck}
        </>
      }
      onGrade={(grade) => dispatch(gradeCard(grade, { turn, cardId: current.card.id }))}
    />
  );
}
