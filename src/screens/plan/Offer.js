import { AppText } from '../../components/ui/AppText.js';
import { Figures } from '../../components/ui/Figures.js';
import { Panel } from '../../components/ui/Panel.js';
import { minutesWithSection } from '../../core/plan/examPlan.js';
import { longestSitting } from '../../core/plan/papers.js';
import { shareThatFits } from '../../core/plan/wording.js';
import { NEW_PER_DAY } from '../../core/settings.js';
import { countOf, shortDate } from '../../core/text/wording.js';

/**
 * @typedef {object} Props
 * @property {ReturnType<typeof import('../../context/plan/planReads.js').offerOf>} offer
 * @property {import('../../core/plan/examPlan.js').WorkLeft} work
 * @property {import('../../core/lessons/tracks.js').Track} track
 * @property {number} newPerDay
 */

/** @param {Props} props */
function verdictOn({ offer: { share, pace, isPaceAllowed }, work, newPerDay }) {
  if (work.cards === 0) return 'You have started every card of this level.';
  const left = `the ${countOf(work.cards, 'card')} that you have left`;
  if (share === 1) return `${newPerDay} a day gets through ${left}.`;
  const all = isPaceAllowed
    ? `All of them would take ${pace} a day.`
    : `Some of them cannot fit, even at the highest limit of ${NEW_PER_DAY.max}.`;
  return `${newPerDay} a day covers ${shareThatFits(share)} of ${left}. ${all} The most useful comes first: grammar, and the level’s first words and kanji.`;
}

/** What a date and a pace would mean. @param {Props} props */
export function Offer(props) {
  const { offer, track } = props;
  const onPaperDays = minutesWithSection(offer.minutes, longestSitting(track));
  return (
    <Panel>
      <Figures
        figures={[
          { label: 'Days to go', value: offer.daysLeft },
          { label: 'Minutes a day', value: offer.minutes },
        ]}
      />
      <AppText aria-live="polite" color={offer.share === 1 ? 'green' : 'amber'}>
        {verdictOn(props)}
      </AppText>
      <AppText variant="small" color="muted">
        The first weeks are lighter. From {shortDate(offer.papersFrom)} you sit practice papers, and
        a day with one takes up to {onPaperDays} minutes. After a missed day the plan catches up by
        itself.
      </AppText>
    </Panel>
  );
}
