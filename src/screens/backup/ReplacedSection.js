import { useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { Section } from '../../components/ui/Section.js';
import { bringBackReplaced } from '../../context/backup/restoreActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { cardsAndReviews, dateAndTime } from '../../core/backup/wording.js';

/** @param {{ replaced: import('../../context/launch/learnerPlaces.js').Replaced, sharesSettings: boolean }} props */
export function ReplacedSection({ replaced, sharesSettings }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const whatGoes = sharesSettings ? 'progress is' : 'progress, settings and streak are';
  return (
    <Section title="Earlier data">
      <AppText color="muted">
        {cardsAndReviews(replaced.holdings)}, set aside on {dateAndTime(replaced.at)}.
      </AppText>
      <Button kind="secondary" label="Bring it back" onPress={() => setAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        title="Bring back the earlier data?"
        text={`Your present ${whatGoes} set aside in its place, so you can switch again.`}
        confirmLabel="Bring back"
        onConfirm={() => dispatch(bringBackReplaced())}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
}
