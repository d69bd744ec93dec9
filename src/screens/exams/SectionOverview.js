import { QuestionGrid } from '../../components/exams/QuestionGrid.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Dialog } from '../../components/ui/Dialog.js';
import { countOf } from '../../core/text/wording.js';

/**
 * What is answered and flagged in a section, and the way to hand it in.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {(import('../../core/exams/sitting.js').Mark | undefined)[]} props.marks
 * @param {(position: number) => void} [props.onOpen] Given where the learner may go back.
 * @param {() => void} props.onHandIn
 * @param {() => void} props.onClose
 */
export function SectionOverview({ isOpen, marks, onOpen, onHandIn, onClose }) {
  const blank = marks.filter((mark) => !mark?.chosen).length;
  const states = marks.map((mark) => {
    if (mark?.isFlagged) return 'flagged';
    return mark?.chosen ? 'answered' : 'not answered';
  });
  return (
    <Dialog
      isOpen={isOpen}
      title={blank ? `${countOf(blank, 'question')} not answered` : 'Every question is answered'}
      answer={<Button label="Hand in this section" onPress={onHandIn} />}
      onClose={onClose}
    >
      <AppText color="muted">You cannot return to a section once it is handed in.</AppText>
      {onOpen && <QuestionGrid states={states} onOpen={onOpen} />}
    </Dialog>
  );
}
