import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useLessonRound } from '../../context/tests/testQueries.js';
import { useListening } from '../../context/tests/useListening.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { RoundFlow } from './RoundFlow.js';

/** @param {{ lessonId: string, onLeave: () => void }} props */
const Practice = ({ lessonId, onLeave }) => (
  <RoundFlow
    title="Practice"
    questions={useLessonRound({ lessonId, canListen: useListening() })}
    whenEmpty="This lesson has no questions."
    onLeave={onLeave}
  />
);

/**
 * Follows a lesson's Finish, and offers a round on it.
 * @param {import('../../navigations/routes.js').StackProps<'Practice'>} props
 */
export function PracticeScreen({ navigation, route }) {
  const { colors } = useTheme();
  const [isTakenUp, setTakenUp] = useState(false);
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  if (isTakenUp) return <Practice lessonId={route.params.id} onLeave={goHome} />;
  return (
    <Screen
      title="Practice"
      onBack={goHome}
      footer={
        <>
          <Button label="Practise now" onPress={() => setTakenUp(true)} />
          <Button kind="plain" label="Skip to Home" onPress={goHome} />
        </>
      }
    >
      <Page>
        <View style={styles.middle}>
          <CircleCheck size={64} strokeWidth={1.5} color={colors.green} aria-hidden />
          {route.params.report && (
            <AppText role="alert" aria-live="polite" bold centered color="green">
              {route.params.report}
            </AppText>
          )}
          <Message
            title="Make it stick"
            text="A minute or two of questions on the lesson, while it is fresh. Whatever you miss comes round again."
          />
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
