import sumBy from 'lodash/sumBy.js';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KnownButton } from '../../components/deck/KnownButton.js';
import { LessonRow } from '../../components/lessons/LessonRow.js';
import { MockTestRow } from '../../components/tests/MockTestRow.js';
import { AppText } from '../../components/ui/AppText.js';
import { Choice } from '../../components/ui/Choice.js';
import { List } from '../../components/ui/List.js';
import { Screen } from '../../components/ui/Screen.js';
import { useTrack } from '../../context/lessons/lessonQueries.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { countOfItems } from '../../core/lessons/lesson.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { countOf } from '../../core/text/wording.js';
import { KanaCharts } from './KanaCharts.js';

/** @import { LessonStatus } from '../../context/lessons/lessonReads.js' */

/** @param {{ lessons: LessonStatus[] }} props */
function TrackSummary({ lessons }) {
  const finished = lessons.filter(({ percent }) => percent === 100).length;
  const sizes = /** @type {const} */ (['vocab', 'phrases', 'kanji']).flatMap((type) => {
    const size = sumBy(lessons, (lesson) => (lesson.type === type ? lesson.size : 0));
    return size ? countOfItems(size, type) : [];
  });
  return (
    <AppText variant="small" color="muted" style={styles.sizes}>
      {`${finished} of ${countOf(lessons.length, 'lesson')} finished\n${sizes.join(' · ')}`}
    </AppText>
  );
}

/** @param {import('../../navigations/routes.js').TabProps<'Learn'>} props */
export function LearnScreen({ navigation, route }) {
  const { targetLevel, readsKana } = useSettings();
  const track = TRACKS.find((name) => name === route.params?.level) ?? targetLevel;
  const shown = useTrack(track);
  const openLesson = useCallback(
    (/** @type {string} */ id) => navigation.navigate('Lesson', { id }),
    [navigation],
  );

  // A new target takes the place of whichever level was last looked at.
  const lastTarget = useRef(targetLevel);
  useEffect(() => {
    if (lastTarget.current !== targetLevel) navigation.setParams({ level: undefined });
    lastTarget.current = targetLevel;
  }, [navigation, targetLevel]);

  return (
    <Screen title="Learn">
      <View style={styles.levels}>
        <Choice
          label="Level"
          options={TRACKS}
          value={track}
          onChange={(level) => navigation.setParams({ level })}
        />
      </View>
      {shown && (
        <List
          key={shown.track}
          data={shown.lessons}
          renderItem={({ item }) => <LessonRow lesson={item} onOpen={openLesson} />}
          windowSize={7}
          ListHeaderComponent={
            <>
              {(shown.track === 'N5' || !readsKana) && (
                <KanaCharts onOpen={(script) => navigation.navigate('Kana', { script })} />
              )}
              <MockTestRow track={shown.track} />
              <View style={styles.summary}>
                <TrackSummary lessons={shown.lessons} />
                <KnownButton scope={shown.track} label="I know this level" style={styles.known} />
              </View>
            </>
          }
          ListFooterComponent={
            <AppText variant="small" color="muted" style={styles.footnote}>
              {shown.track === 'JFT'
                ? 'JFT Basic has no word list. This track is unofficial: lessons for daily life and work at about level A2.'
                : 'There is no official JLPT word list, so levels are approximate.'}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  sizes: { flexGrow: 1, flexBasis: '55%' },
  known: { maxWidth: '100%', paddingHorizontal: 0 },
  footnote: { padding: SPACE.lg },
});
