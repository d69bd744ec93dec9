import { CourseUsage } from '../../components/dictionary/CourseUsage.js';
import { WordHeading } from '../../components/dictionary/WordHeading.js';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint.js';
import { Section } from '../../components/ui/Section.js';
import { FurtherSections } from './FurtherSections.js';
import { SenseList } from './SenseList.js';

/** @param {{ word: import('../../core/dictionary/entry.js').Word, sense: string | null }} props */
export const WordPage = ({ word, sense }) => (
  <>
    <WordHeading word={word} sense={sense} />
    {word.course && sense === null && <CourseUsage course={word.course} />}
    <Section title="Meanings">
      <SenseList senses={word.senses} tagNames={word.tagNames} />
    </Section>
    <AfterFirstPaint>
      <FurtherSections word={word} />
    </AfterFirstPaint>
  </>
);
