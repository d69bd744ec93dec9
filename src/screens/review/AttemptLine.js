import { AppText } from '../../components/ui/AppText.js';

const VERDICTS = /** @type {const} */ ({
  right: { color: 'green', opening: 'Correct' },
  near: { color: 'amber', opening: 'Good Japanese, but another pattern' },
  wrong: { color: 'vermilion', opening: 'Not this time. You typed' },
});

/** Above a card's back: how the typed answer fared. @param {import('./useGapAttempt.js').Attempt} props */
export const AttemptLine = ({ text, verdict }) => (
  <AppText role="alert" aria-live="polite" bold centered color={VERDICTS[verdict].color}>
    {`${VERDICTS[verdict].opening}: ${text.trim()}`}
  </AppText>
);
