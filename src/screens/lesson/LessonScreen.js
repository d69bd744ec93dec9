import { useRef } from 'react';
import { Message } from '../../components/ui/Message.js';
import { Button } from '../../components/ui/Button.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { finishLesson } from '../../context/lessons/lessonActions.js';
import { useLesson } from '../../context/lessons/lessonQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { KanaLesson } from './KanaLesson.js';
import { Pager } from './Pager.js';

/** The ids of the lessons that were cut from lists, such as n3-12 and n5-kanji-0a1b2c3d. */
const RETIRED_ID = /^(n[1-4](?=-\d+$)|n[1-5](?=-kanji-[\da-f]{8}$))/;

/** @param {import('../../navigations/routes.js').StackProps<'Lesson'>} props */
export function LessonScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const found = useLesson(route.params.id);
  const isFinishing = useRef(false);

  async function finish() {
    if (!found || isFinishing.current) return;
    isFinishing.current = true;
    const finished = await dispatch(finishLesson(found.lesson, found.subjects));
    isFinishing.current = false;
    if (!finished) return;
    navigation.replace('Practice', { id: found.lesson.id, report: finished.report });
  }

  if (found?.lesson.type === 'kana') return <KanaLesson key={found.lesson.id} {...found} />;
  if (found) {
    return <Pager key={found.lesson.id} {...found} onBack={navigation.goBack} onFinish={finish} />;
  }
  const level = route.params.id.match(RETIRED_ID)?.[1].toUpperCase();
  return (
    <Screen title="Lesson" onBack={navigation.goBack}>
      {found === null && (
        <Page>
          <Message
            title={level ? 'This lesson has been replaced' : 'There is no such lesson'}
            text={level && `The ${level} course now goes by theme. Your cards count towards it.`}
          >
            <Button
              label="See the lessons"
              onPress={() => navigation.popTo('Tabs', { screen: 'Learn', params: { level } })}
            />
          </Message>
        </Page>
      )}
    </Screen>
  );
}
