/**
 * @typedef {object} TabParams
 * @property {undefined} Home
 * @property {{ q?: string, add?: string } | undefined} Dictionary `add` is put at the end of the query, once.
 * @property {{ level?: string } | undefined} Learn
 * @property {undefined} Review
 * @property {{ shelf?: string } | undefined} News
 *
 * @typedef {object} StackParams
 * @property {import('@react-navigation/native').NavigatorScreenParams<TabParams> | undefined} Tabs
 * @property {{ id: number, sense?: number, met?: import('../core/reading/metWord.js').Met }} Word
 * @property {{ id: string }} Phrase
 * @property {{ id: string }} Grammar
 * @property {{ point?: string } | undefined} Conjugation
 * @property {import('../core/news/article.js').ArticleKey} Article
 * @property {import('../core/news/article.js').ArticleKey} UnknownWords
 * @property {{ id: string }} Chapters
 * @property {{ id: string }} Questions
 * @property {undefined} OwnText
 * @property {{ character: string }} Kanji
 * @property {undefined} Parts
 * @property {{ shape: string }} Part
 * @property {{ script: string }} Kana
 * @property {{ target: string, alone?: boolean }} Writing Unless `alone`, the rest of its lesson or chart follows.
 * @property {{ id: string, items?: boolean }} Lesson With `items`, their list shows in place of a page.
 * @property {{ id: string, report?: string }} Practice On the lesson of that id, with what Finish did.
 * @property {{ lesson?: string, list?: number } | undefined} Listen Today's cards, unless either is named.
 * @property {undefined} Revision
 * @property {{ level?: string } | undefined} Tests
 * @property {{ id: number }} Test
 * @property {{ id: number }} Result
 * @property {{ id: number }} Retry
 * @property {{ level?: string } | undefined} Exams
 * @property {{ level: string, paper: number }} Exam
 * @property {{ id: number }} ExamResult
 * @property {{ id: number }} ExamReview
 * @property {{ level: string, type: string }} ExamPractice
 * @property {undefined} Deck
 * @property {{ kind: import('../core/item.js').Item['kind'], item: string }} Card
 * @property {undefined} Lists
 * @property {{ id: number }} List
 * @property {{ id: number }} ListPractice
 * @property {undefined} Progress
 * @property {undefined} Placement
 * @property {undefined} Plan
 * @property {undefined} Import
 * @property {undefined} Settings
 * @property {undefined} Voice
 * @property {undefined} Backup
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

/** For a param that an address neither shows nor sets. @type {() => any} */
const leftOut = () => undefined;

/** @type {import('@react-navigation/native').LinkingOptions<StackParams>['config']} */
export const PATHS = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Dictionary: { path: 'dictionary', parse: { add: leftOut }, stringify: { add: leftOut } },
        Learn: 'learn',
        Review: 'review',
        News: 'news',
      },
    },
    Word: {
      path: 'word/:id',
      parse: { id: Number, sense: Number, met: leftOut },
      stringify: { met: leftOut },
    },
    Phrase: 'phrase/:id',
    Grammar: 'grammar/:id',
    Conjugation: 'conjugation',
    Article: { path: 'read/:source', parse: { section: Number } },
    UnknownWords: { path: 'unknown-words/:source', parse: { section: Number } },
    Chapters: 'chapters/:id',
    Questions: 'questions/:id',
    OwnText: 'own-text',
    Kanji: 'kanji/:character',
    Parts: 'parts',
    Part: 'part/:shape',
    Kana: 'kana/:script',
    Writing: { path: 'write/:target', parse: { alone: Boolean } },
    Lesson: { path: 'lesson/:id', parse: { items: Boolean } },
    Practice: { path: 'practice/:id', parse: { report: leftOut }, stringify: { report: leftOut } },
    Listen: { path: 'listen', parse: { list: Number } },
    Revision: 'revision',
    Tests: 'tests',
    Test: { path: 'test/:id', parse: { id: Number } },
    Result: { path: 'result/:id', parse: { id: Number } },
    Retry: { path: 'retry/:id', parse: { id: Number } },
    Exams: 'exams',
    Exam: { path: 'exam/:level/:paper', parse: { paper: Number } },
    ExamResult: { path: 'exam-result/:id', parse: { id: Number } },
    ExamReview: { path: 'exam-review/:id', parse: { id: Number } },
    ExamPractice: 'exam-practice/:level/:type',
    Deck: 'deck',
    Card: 'card/:kind',
    Lists: 'lists',
    List: { path: 'list/:id', parse: { id: Number } },
    ListPractice: { path: 'list-practice/:id', parse: { id: Number } },
    Progress: 'progress',
    Placement: 'find-my-level',
    Plan: 'exam-date',
    Import: 'import',
    Settings: 'settings',
    Voice: 'voice',
    Backup: 'backup',
    About: 'about',
  },
};
