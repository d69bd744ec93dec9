import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Choice } from '../../components/ui/Choice.js';
import { HeaderButton } from '../../components/ui/HeaderButton.js';
import { Screen } from '../../components/ui/Screen.js';
import { useTrack } from '../../context/lessons/lessonQueries.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { LessonList } from './LessonList.js';
import { LessonSearch } from './LessonSearch.js';

/** @param {import('../../navigations/routes.js').TabProps<'Learn'>} props */
export function LearnScreen({ navigation, route }) {
  const { targetLevel } = useSettings();
  const track = TRACKS.find((name) => name === route.params?.level) ?? targetLevel;
  const shown = useTrack(track);

  // A new target takes the place of whichever level was last looked at.
  const lastTarget = useRef(targetLevel);
  useEffect(() => {
    if (lastTarget.current !== targetLevel) navigation.setParams({ level: undefined });
    lastTarget.current = targetLevel;
  }, [navigation, targetLevel]);

  const openLesson = useCallback(
    (/** @type {string} */ id) => {
      Keyboard.dismiss();
      navigation.navigate('Lesson', { id, items: true });
    },
    [navigation],
  );
  const openChart = useCallback(
    (/** @type {string} */ script) => navigation.navigate('Kana', { script }),
    [navigation],
  );
  return (
    <Screen
      title="Learn"
      action={
        <HeaderButton label="Find my level" onPress={() => navigation.navigate('Placement')} />
      }
    >
      <LessonSearch track={track} onOpen={openLesson}>
        <View style={styles.levels}>
          <Choice
            label="Level"
            options={TRACKS}
            value={track}
            onChange={(level) => navigation.setParams({ level })}
          />
        </View>
        {shown && (
          <LessonList key={shown.track} {...shown} onOpen={openLesson} onOpenChart={openChart} />
        )}
      </LessonSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
