import { CourseUsage } from '../../components/dictionary/CourseUsage.js';
import { WordHeading } from '../../components/dictionary/WordHeading.js';
import { GrammarPage } from '../../components/grammar/GrammarPage.js';
import { KanaPage } from '../../components/kana/KanaPage.js';
import { KanjiPage } from '../../components/kanji/KanjiPage.js';
import { PhrasePage } from '../../components/lessons/PhrasePage.js';

/**
 * The body of a lesson's page, for each kind of item.
 * @param {{ subject: import('../../core/subject.js').Subject }} props
 */
export function LessonPage({ subject }) {
  switch (subject.kind) {
    case 'word':
      return (
        <>
          <WordHeading word={subject.word} />
          {subject.word.course && <CourseUsage course={subject.word.course} />}
        </>
      );
    case 'kanji':
      return <KanjiPage kanji={subject.kanji} inLesson />;
    case 'grammar':
      return <GrammarPage point={subject.point} />;
    case 'kana':
      return <KanaPage kana={subject.kana} />;
    case 'phrase':
      return <PhrasePage phrase={subject.phrase} />;
  }
}
