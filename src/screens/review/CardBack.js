import { WordHeading } from '../../components/dictionary/WordHeading.js';
import { PointExplained } from '../../components/grammar/GrammarPage.js';
import { ExampleRow } from '../../components/japanese/ExampleRow.js';
import { FacePanel } from '../../components/japanese/FacePanel.js';
import { KanjiAnswer } from '../../components/kanji/KanjiPage.js';
import { PhrasePage } from '../../components/lessons/PhrasePage.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Section } from '../../components/ui/Section.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { sentenceFor } from '../../core/grammar/gapCard.js';
import { KINDS } from '../../core/kinds.js';
import { ownExample } from '../../core/review/card.js';
import { courseOf, faceOf } from '../../core/review/cardContent.js';
import { isStubborn, StubbornHelp } from './StubbornHelp.js';

/** @import { ShownCard } from '../../context/review/reviewSlice.js' */

/** The body of a card's back, for each kind of item. @param {Pick<ShownCard, 'card' | 'subject'>} props */
function Answer({ card, subject }) {
  switch (subject?.kind) {
    case 'word': {
      const shown = { card, subject };
      const course = courseOf(shown);
      const isInOwnWords = card.spelling !== null || (card.sense !== null && !course);
      return (
        <>
          <WordHeading word={subject.word} own={{ face: faceOf(shown), course }} />
          {isInOwnWords && (
            <AppText color="muted">{`In the dictionary: ${subject.headword}, “${subject.meaning}”`}</AppText>
          )}
          {course && <ExampleRow example={course.example} />}
          {course?.note && <AppText color="muted">{course.note}</AppText>}
        </>
      );
    }
    case 'kanji':
      return <KanjiAnswer kanji={subject.kanji} />;
    case 'grammar':
      return (
        <>
          <ExampleRow example={sentenceFor(subject.point, card.reps).example} />
          <PointExplained point={subject.point} />
        </>
      );
    case 'phrase':
      return <PhrasePage phrase={subject.phrase} />;
    default:
      return <FacePanel face={faceOf({ card, subject: null })} />;
  }
}

/** @param {ShownCard} props */
export function CardBack({ card, subject }) {
  const openItem = useOpenItem();
  return (
    <>
      {isStubborn(card) && <StubbornHelp card={card} />}
      <Answer card={card} subject={subject} />
      {card.sentence !== null && (
        <Section title="Where you met it">
          <ExampleRow example={ownExample(card.sentence, card.translation)} />
        </Section>
      )}
      {card.note !== null && (
        <Section title="Your note">
          <AppText>{card.note}</AppText>
        </Section>
      )}
      {KINDS[card.kind].screenOf && (
        <Button
          kind="plain"
          label={`Open the ${KINDS[card.kind].one}`}
          onPress={() => openItem(card)}
        />
      )}
    </>
  );
}
