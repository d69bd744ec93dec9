import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { useReminder } from '../context/reminder/useReminder.js';
import { TabBar } from './TabBar.js';
import { DictionaryScreen } from '../screens/dictionary/DictionaryScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { LearnScreen } from '../screens/learn/LearnScreen.js';
import { NewsScreen } from '../screens/news/NewsScreen.js';
import { ReviewScreen } from '../screens/review/ReviewScreen.js';
import { guardScreen } from './guardScreen.js';

/** @type {ReturnType<typeof createBottomTabNavigator<import('./routes.js').TabParams>>} */
const Tab = createBottomTabNavigator();

/** @param {import('./routes.js').StackProps<'Tabs'>} props */
export function TabNavigator({ navigation }) {
  useReminder(useCallback(() => navigation.popTo('Tabs', { screen: 'Review' }), [navigation]));
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Dictionary" component={DictionaryScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
    </Tab.Navigator>
  );
}
