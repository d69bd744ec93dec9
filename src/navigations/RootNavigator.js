import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { trailBeforeReload } from '../context/host/address.js';
import { useAppSelector } from '../context/store/storeHooks.js';
import { useTheme } from '../context/theme/ThemeProvider.js';
import { AboutScreen } from '../screens/about/AboutScreen.js';
import { ArticleScreen } from '../screens/article/ArticleScreen.js';
import { ChaptersScreen } from '../screens/article/ChaptersScreen.js';
import { QuestionsScreen } from '../screens/article/QuestionsScreen.js';
import { UnknownWordsScreen } from '../screens/article/UnknownWordsScreen.js';
import { FirstVisitScreen } from '../screens/FirstVisitScreen.js';
import { BackupScreen } from '../screens/backup/BackupScreen.js';
import { ConjugationScreen } from '../screens/conjugation/ConjugationScreen.js';
import { CardScreen } from '../screens/deck/CardScreen.js';
import { DeckScreen } from '../screens/deck/DeckScreen.js';
import { ExamPracticeScreen } from '../screens/exams/ExamPracticeScreen.js';
import { ExamResultScreen } from '../screens/exams/ExamResultScreen.js';
import { ExamReviewScreen } from '../screens/exams/ExamReviewScreen.js';
import { ExamScreen } from '../screens/exams/ExamScreen.js';
import { ExamsScreen } from '../screens/exams/ExamsScreen.js';
import { GrammarScreen } from '../screens/grammar/GrammarScreen.js';
import { ImportScreen } from '../screens/import/ImportScreen.js';
import { KanaScreen } from '../screens/kana/KanaScreen.js';
import { KanjiScreen } from '../screens/KanjiScreen.js';
import { LaunchScreen } from '../screens/LaunchScreen.js';
import { LessonScreen } from '../screens/lesson/LessonScreen.js';
import { ListenScreen } from '../screens/listen/ListenScreen.js';
import { PartScreen } from '../screens/lookup/PartScreen.js';
import { PartsScreen } from '../screens/lookup/PartsScreen.js';
import { ListPracticeScreen } from '../screens/lists/ListPracticeScreen.js';
import { ListScreen } from '../screens/lists/ListScreen.js';
import { ListsScreen } from '../screens/lists/ListsScreen.js';
import { OwnTextScreen } from '../screens/news/OwnTextScreen.js';
import { PhraseScreen } from '../screens/PhraseScreen.js';
import { PlacementScreen } from '../screens/placement/PlacementScreen.js';
import { PlanScreen } from '../screens/plan/PlanScreen.js';
import { ProgressScreen } from '../screens/progress/ProgressScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { VoiceScreen } from '../screens/settings/VoiceScreen.js';
import { MockTestScreen } from '../screens/tests/MockTestScreen.js';
import { PracticeScreen } from '../screens/tests/PracticeScreen.js';
import { RetryScreen } from '../screens/tests/RetryScreen.js';
import { RevisionScreen } from '../screens/tests/RevisionScreen.js';
import { TestResultScreen } from '../screens/tests/TestResultScreen.js';
import { TestSetupScreen } from '../screens/tests/TestSetupScreen.js';
import { WordScreen } from '../screens/word/WordScreen.js';
import { WritingScreen } from '../screens/WritingScreen.js';
import { guardScreen } from './guardScreen.js';
import { keepScreens, linking } from './linking.js';
import { TabNavigator } from './TabNavigator.js';

/** @type {ReturnType<typeof createNativeStackNavigator<import('./routes.js').StackParams>>} */
const Stack = createNativeStackNavigator();

/** @type {import('@react-navigation/native').DocumentTitleOptions} */
const documentTitle = { formatter: (_, route) => `${route?.name} · Kotoba Note` };

export function RootNavigator() {
  const launch = useAppSelector((state) => state.launch);
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );
  if (launch.phase === 'downloading') return <FirstVisitScreen />;
  if (launch.phase !== 'ready') return <LaunchScreen launch={launch} />;

  return (
    <NavigationContainer
      initialState={trailBeforeReload}
      onStateChange={keepScreens}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
    >
      <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Word" component={WordScreen} />
        <Stack.Screen name="Phrase" component={PhraseScreen} />
        <Stack.Screen name="Grammar" component={GrammarScreen} />
        <Stack.Screen name="Conjugation" component={ConjugationScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Chapters" component={ChaptersScreen} />
        <Stack.Screen name="UnknownWords" component={UnknownWordsScreen} />
        <Stack.Screen name="Questions" component={QuestionsScreen} />
        <Stack.Screen name="OwnText" component={OwnTextScreen} />
        <Stack.Screen name="Kanji" component={KanjiScreen} />
        <Stack.Screen name="Parts" component={PartsScreen} />
        <Stack.Screen name="Part" component={PartScreen} />
        <Stack.Screen name="Kana" component={KanaScreen} />
        <Stack.Screen name="Writing" component={WritingScreen} />
        {/* A swipe across a lesson turns its page, so on iOS only the edge goes back. */}
        <Stack.Screen
          name="Lesson"
          component={LessonScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="Listen" component={ListenScreen} />
        <Stack.Screen name="Revision" component={RevisionScreen} />
        <Stack.Screen name="Tests" component={TestSetupScreen} />
        <Stack.Screen name="Test" component={MockTestScreen} />
        <Stack.Screen name="Result" component={TestResultScreen} />
        <Stack.Screen name="Retry" component={RetryScreen} />
        <Stack.Screen name="Exams" component={ExamsScreen} />
        <Stack.Screen name="Exam" component={ExamScreen} />
        <Stack.Screen name="ExamReview" component={ExamReviewScreen} />
        <Stack.Screen name="ExamResult" component={ExamResultScreen} />
        <Stack.Screen name="ExamPractice" component={ExamPracticeScreen} />
        <Stack.Screen name="Deck" component={DeckScreen} />
        <Stack.Screen name="Card" component={CardScreen} />
        <Stack.Screen name="Lists" component={ListsScreen} />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="ListPractice" component={ListPracticeScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Placement" component={PlacementScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Voice" component={VoiceScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
