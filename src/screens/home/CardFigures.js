import compact from 'lodash/compact.js';
import { Figures } from '../../components/ui/Figures.js';
import { useQueueCounts, useStreak } from '../../context/store/storeHooks.js';
import { isDeckEmpty } from '../../core/review/queue.js';
import { currentStreak } from '../../core/review/streak.js';

/** A learner with no cards yet is spared a row of zeros. */
export function CardFigures() {
  const counts = useQueueCounts();
  const streak = currentStreak(useStreak(), counts.now);
  const hasCards = !isDeckEmpty(counts);
  if (!hasCards && streak === 0) return null;
  return (
    <Figures
      figures={compact([
        hasCards && { label: 'Cards due', value: counts.due },
        hasCards && { label: 'New cards', value: counts.newAvailable },
        { label: 'Day streak', value: streak, color: streak > 0 ? 'green' : 'muted' },
      ])}
    />
  );
}
