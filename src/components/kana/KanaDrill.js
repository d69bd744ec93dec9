import { useState } from 'react';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { kanaDrill } from '../../core/kana/kanaDrill.js';
import { PracticeRound } from '../tests/PracticeRound.js';

/**
 * @param {Pick<import('../../core/kana/kanaDrill.js').DrillPlan, 'fresh' | 'earlier' | 'tallies' | 'isResumed'>
 *   & Pick<React.ComponentProps<typeof PracticeRound>, 'onBack' | 'onDone'>} props
 */
export function KanaDrill({ onBack, onDone, ...kana }) {
  const { hasVoice } = useSpeech();
  const [questions] = useState(() =>
    kanaDrill({ ...kana, canListen: hasVoice, random: Math.random }),
  );
  return <PracticeRound title="Kana drill" questions={questions} onBack={onBack} onDone={onDone} />;
}
