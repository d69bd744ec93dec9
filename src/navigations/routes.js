/**
 * @typedef {object} TabParams
 * @property {undefined} Home
 * @property {{ q?: string } | undefined} Dictionary
 * @property {{ level?: string } | undefined} Learn
 * @property {undefined} Review
 *
 * @typedef {object} StackParams
 * @property {import('@react-navigation/native').NavigatorScreenParams<TabParams> | undefined} Tabs
 * @property {{ id: number, sense?: number }} Word
 * @property {{ id: string }} Phrase
 * @property {{ id: string }} Lesson
 * @property {undefined} Settings
 * @property {undefined} About
 */

/**
 * @template {keyof StackParams} Name
 * @typedef {import('@react-navigation/native-stack').NativeStackScreenProps<StackParams, Name>} StackProps
 */

/**
 * @template {keyof TabParams} Name
 * @typedef {import('@react-navigation/native').CompositeScreenProps<
 *   import('@react-navigation/bottom-tabs').BottomTabScreenProps<TabParams, Name>,
 *   StackProps<'Tabs'>
 * >} TabProps
 */

/** @type {import('@react-navigation/native').LinkingOptions<StackParams>['config']} */
export const PATHS = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Dictionary: 'dictionary', Learn: 'learn', Review: 'review' } },
    Word: { path: 'word/:id', parse: { id: Number, sense: Number } },
    Phrase: 'phrase/:id',
    Lesson: 'lesson/:id',
    Settings: 'settings',
    About: 'about',
  },
};
