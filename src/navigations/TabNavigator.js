import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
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

/**
 * @param {import('lucide-react-native').LucideIcon} Icon
 * @returns {import('@react-navigation/bottom-tabs').BottomTabNavigationOptions}
 */
const withIcon = (Icon) => ({
  tabBarIcon: ({ color, size }) => <Icon color={color} size={size} aria-hidden />,
});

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
      <Tab.Screen name="Home" component={HomeScreen} options={withIcon(House)} />
      <Tab.Screen name="Dictionary" component={DictionaryScreen} options={withIcon(Search)} />
      <Tab.Screen name="Learn" component={LearnScreen} options={withIcon(GraduationCap)} />
      <Tab.Screen name="Review" component={ReviewScreen} options={withIcon(Layers)} />
      <Tab.Screen name="News" component={NewsScreen} options={withIcon(Newspaper)} />
    </Tab.Navigator>
  );
}
