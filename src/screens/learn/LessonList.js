import sumBy from 'lodash/sumBy.js';
import xor from 'lodash/xor.js';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KnownButton } from '../../components/deck/KnownButton.js';
import { LessonRow } from '../../components/lessons/LessonRow.js';
import { MockTestRow } from '../../components/tests/MockTestRow.js';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint.js';
import { AppText } from '../../components/ui/AppText.js';
import { List } from '../../components/ui/List.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { CARD_KINDS, KINDS } from '../../core/kinds.js';
import { unitsOf } from '../../core/lessons/units.js';
import { countOf } from '../../core/text/wording.js';
import { KanaCharts } from './KanaCharts.js';
import { UnitRow } from './UnitRow.js';

/**
 * @import { LessonStatus } from '../../context/lessons/lessonStatus.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 *
 * @typedef {{ id: string, heading: React.ComponentProps<typeof UnitRow> } | LessonStatus} Row
 */

/** Under the head of the list, a tall phone has room for no more. */
const FIRST_ROWS = 8;

/** @param {{ track: Track, lessons: LessonStatus[] }} props */
function AboutTrack({ track, lessons }) {
  const sizes = CARD_KINDS.flatMap((kind) => {
    const { lessonType, one, several } = KINDS[kind];
    const size = sumBy(lessons, (lesson) => (lesson.type === lessonType ? lesson.size : 0));
    return size ? countOf(size, one, several) : [];
  });
  return (
    <View style={styles.foot}>
      <AppText variant="small" color="muted">
        {sizes.join(' · ')}.{' '}
        {track === 'JFT'
          ? 'JFT Basic has no word list. This track is unofficial: lessons for daily life and work at about level A2.'
          : 'There is no official JLPT word list, so levels are approximate.'}
      </AppText>
      <AfterFirstPaint>
        <KnownButton scope={track} label="I know this level" />
      </AfterFirstPaint>
    </View>
  );
}

/**
 * A track's units. The current one is open, and those before it are folded into one row, so that it
 * stands at the top.
 * @param {object} props
 * @param {Track} props.track
 * @param {LessonStatus[]} props.lessons
 * @param {string} [props.nextId] The lesson that was left open, or else the first to do.
 * @param {(lessonId: string) => void} props.onOpen
 * @param {React.ComponentProps<typeof KanaCharts>['onOpen']} props.onOpenChart
 */
function Lessons({ track, lessons, nextId, onOpen, onOpenChart }) {
  const { readsKana } = useSettings();
  const [toggled, setToggled] = useState(/** @type {number[]} */ ([]));
  const [showsEarlier, setShowsEarlier] = useState(false);
  const units = unitsOf(track, lessons);
  const next = lessons.find(({ id }) => id === nextId);
  const current = units.find((unit) => next && unit.lessons.includes(next))?.number ?? 1;
  const earlier = current > 2 && !showsEarlier ? units.slice(0, current - 1) : [];

  /** @type {Row[]} */
  const rows = units.slice(earlier.length).flatMap(({ number, ...unit }) => {
    const isOpen = (number === current) !== toggled.includes(number);
    const onPress = () => setToggled(xor(toggled, [number]));
    const heading = { ...unit, name: `Unit ${number}`, isOpen, onPress };
    return [{ id: heading.name, heading }, ...(isOpen ? unit.lessons : [])];
  });
  const finished = lessons.filter(({ percent }) => percent === 100).length;
  return (
    <List
      data={rows}
      renderItem={({ item }) =>
        'heading' in item ? (
          <UnitRow {...item.heading} />
        ) : (
          <LessonRow lesson={item} isNext={item === next} onOpen={onOpen} />
        )
      }
      initialNumToRender={FIRST_ROWS}
      windowSize={7}
      ListHeaderComponent={
        <>
          {(track === 'N5' || !readsKana) && <KanaCharts onOpen={onOpenChart} />}
          <MockTestRow track={track} />
          <AppText variant="small" color="muted" style={styles.count}>
            {finished} of {countOf(lessons.length, 'lesson')} finished
          </AppText>
          {earlier.length > 0 && (
            <UnitRow
              name={`Units 1 to ${earlier.length}`}
              title="Earlier units"
              lessons={earlier.flatMap((unit) => unit.lessons)}
              isOpen={false}
              onPress={() => setShowsEarlier(true)}
            />
          )}
        </>
      }
      ListFooterComponent={<AboutTrack track={track} lessons={lessons} />}
    />
  );
}

export const LessonList = memo(Lessons);

const styles = StyleSheet.create({
  count: { paddingTop: SPACE.md, paddingHorizontal: SPACE.lg },
  foot: { gap: SPACE.sm, padding: SPACE.lg },
});
