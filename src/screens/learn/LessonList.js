import sumBy from 'lodash/sumBy.js';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { KnownButton } from '../../components/deck/KnownButton.js';
import { LessonRow } from '../../components/lessons/LessonRow.js';
import { MockTestRow } from '../../components/tests/MockTestRow.js';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint.js';
import { AppText } from '../../components/ui/AppText.js';
import { List } from '../../components/ui/List.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { CARD_KINDS, KINDS } from '../../core/kinds.js';
import { countOf } from '../../core/text/wording.js';
import { KanaCharts } from './KanaCharts.js';

/** @import { LessonStatus } from '../../context/lessons/lessonStatus.js' */

/** Under the head of the list, a tall phone has room for no more. */
const FIRST_ROWS = 8;

/** @param {{ lessons: LessonStatus[] }} props */
function TrackSummary({ lessons }) {
  const finished = lessons.filter(({ percent }) => percent === 100).length;
  const sizes = CARD_KINDS.flatMap((kind) => {
    const { lessonType, one, several } = KINDS[kind];
    const size = sumBy(lessons, (lesson) => (lesson.type === lessonType ? lesson.size : 0));
    return size ? countOf(size, one, several) : [];
  });
  return (
    <AppText variant="small" color="muted" style={styles.sizes}>
      {`${finished} of ${countOf(lessons.length, 'lesson')} finished\n${sizes.join(' · ')}`}
    </AppText>
  );
}

/**
 * @param {object} props
 * @param {import('../../core/lessons/tracks.js').Track} props.track
 * @param {LessonStatus[]} props.lessons
 * @param {import('../../navigations/routes.js').TabProps<'Learn'>['navigation']} props.navigation
 */
function Lessons({ track, lessons, navigation }) {
  const { readsKana } = useSettings();
  const openLesson = useCallback(
    (/** @type {string} */ id) => navigation.navigate('Lesson', { id }),
    [navigation],
  );
  return (
    <List
      data={lessons}
      renderItem={({ item }) => <LessonRow lesson={item} onOpen={openLesson} />}
      initialNumToRender={FIRST_ROWS}
      windowSize={7}
      ListHeaderComponent={
        <>
          {(track === 'N5' || !readsKana) && (
            <KanaCharts onOpen={(script) => navigation.navigate('Kana', { script })} />
          )}
          <MockTestRow track={track} />
          <View style={styles.summary}>
            <TrackSummary lessons={lessons} />
            <AfterFirstPaint>
              <KnownButton scope={track} label="I know this level" style={styles.known} />
            </AfterFirstPaint>
          </View>
        </>
      }
      ListFooterComponent={
        <AppText variant="small" color="muted" style={styles.footnote}>
          {track === 'JFT'
            ? 'JFT Basic has no word list. This track is unofficial: lessons for daily life and work at about level A2.'
            : 'There is no official JLPT word list, so levels are approximate.'}
        </AppText>
      }
    />
  );
}

export const LessonList = memo(Lessons);

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    // The button comes a moment after the rows, which must not move for it.
    minHeight: TOUCH_TARGET,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  sizes: { flexGrow: 1, flexBasis: '55%' },
  known: { maxWidth: '100%', paddingHorizontal: 0 },
  footnote: { padding: SPACE.lg },
});
