import { View } from 'react-native';
import { Headword } from '../../components/japanese/Headword.js';
import { Message } from '../../components/ui/Message.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { whatComesNext } from '../../core/review/advice.js';
import { cardsReady } from '../../core/review/queue.js';

/** @param {{ hasStudied: boolean, nextLesson?: import('../../core/lessons/lesson.js').Lesson['type'] }} props */
export function DayDone({ hasStudied, nextLesson }) {
  const counts = useQueueCounts();
  function whatFollows() {
    if (cardsReady(counts) > 0) return 'The other cards are spread over the next days.';
    if (nextLesson === 'kana') return 'More kana come tomorrow. Words and flashcards follow them.';
    return whatComesNext(counts, nextLesson);
  }
  return (
    <View>
      {hasStudied && <Headword text="おつかれ" />}
      <Message
        title={hasStudied ? 'Done for today' : 'Nothing is due today'}
        text={whatFollows()}
      />
    </View>
  );
}
