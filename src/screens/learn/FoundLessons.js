import { useMemo } from 'react';
import { LessonRow } from '../../components/lessons/LessonRow.js';
import { List } from '../../components/ui/List.js';
import { Message } from '../../components/ui/Message.js';
import { useCourseIndex } from '../../context/dictionary/dictionaryQueries.js';
import { useFoundLessons } from '../../context/lessons/lessonQueries.js';
import { findPoints } from '../../core/grammar/findPoints.js';
import { findPhrases } from '../../core/search/phrases.js';

const POINTS_AND_PHRASES = 2;

/** @param {{ text: string, track: import('../../core/lessons/tracks.js').Track, onOpen: (lessonId: string) => void }} props */
export function FoundLessons({ text, track, onOpen }) {
  const { points, phrases } = useCourseIndex(undefined) ?? {};
  const found = useMemo(() => {
    /** @param {import('../../core/kinds.js').Kind} kind @param {{ id: string }[]} matches */
    const best = (kind, matches) =>
      matches.slice(0, POINTS_AND_PHRASES).map(({ id }) => ({ kind, key: id }));
    return [
      ...best('grammar', findPoints(points ?? [], text)),
      ...best('phrase', findPhrases(phrases ?? [], text)),
    ];
  }, [points, phrases, text]);
  const lessons = useFoundLessons({ text, track, found });
  if (lessons?.length === 0) {
    return (
      <Message title="No lesson found" text="Try a word of its title, or a word that it teaches." />
    );
  }
  return (
    <List
      data={lessons}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <LessonRow lesson={item} showsTrack onOpen={onOpen} />}
    />
  );
}
