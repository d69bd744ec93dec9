import sumBy from 'lodash/sumBy.js';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Choice } from '../components/Choice.js';
import { LessonRow } from '../components/LessonRow.js';
import { Message } from '../components/Message.js';
import { Page, Screen } from '../components/Screen.js';
import { StarterNotice } from '../components/StarterNotice.js';
import { readLevel } from '../context/reads.js';
import { useSettings } from '../context/storeHooks.js';
import { SPACE } from '../context/theme.js';
import { useRead } from '../context/useRead.js';
import { LEVELS } from '../core/levels.js';
import { countOf } from '../core/phrases.js';

/** @import { LessonStatus } from '../context/reads.js' */

/** @param {{ lessons: LessonStatus[] }} props */
function LevelSummary({ lessons }) {
  const finished = lessons.filter(({ percent }) => percent === 100).length;
  const words = sumBy(lessons, ({ entryIds }) => entryIds.length);
  return (
    <AppText variant="small" color="muted" style={styles.note}>
      {finished} of {countOf(lessons.length, 'lesson')} finished · {countOf(words, 'word')}
    </AppText>
  );
}

/** @param {import('../navigations/routes.js').TabProps<'Learn'>} props */
export function LearnScreen({ navigation, route }) {
  const { targetLevel } = useSettings();
  const level = LEVELS.find((name) => name === route.params?.level) ?? targetLevel;
  const shown = useRead(readLevel, [level]);
  const openLesson = useCallback(
    (/** @type {string} */ id) => navigation.navigate('Lesson', { id }),
    [navigation],
  );

  return (
    <Screen title="Learn">
      <View style={styles.levels}>
        <Choice
          label="Level"
          options={LEVELS}
          value={level}
          onChange={(chosen) => navigation.setParams({ level: chosen })}
        />
      </View>
      {shown?.lessons.length === 0 && (
        <Page>
          <Message title={`${shown.level} lessons need the full dictionary`} />
          <StarterNotice />
        </Page>
      )}
      {shown && shown.lessons.length > 0 && (
        <FlatList
          key={shown.level}
          data={shown.lessons}
          renderItem={({ item }) => <LessonRow lesson={item} onOpen={openLesson} />}
          windowSize={7}
          ListHeaderComponent={<LevelSummary lessons={shown.lessons} />}
          ListFooterComponent={
            <AppText variant="small" color="muted" style={[styles.note, styles.footnote]}>
              There is no official JLPT word list, so levels are approximate.
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  note: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  footnote: { paddingVertical: SPACE.lg, paddingTop: SPACE.lg },
});
