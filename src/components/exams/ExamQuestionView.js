import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import clamp from 'lodash/clamp.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { isHeard, QUESTION_TYPES } from '../../core/exams/questionTypes.js';
import { hasNarrator } from '../../core/exams/recording.js';
import { Picture } from '../japanese/Picture.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { Page } from '../ui/Screen.js';
import { Tappable } from '../ui/Tappable.js';
import { ExamText } from './ExamText.js';
import { Explanation } from './Explanation.js';
import { Options } from './Options.js';
import { Passage } from './Passage.js';
import { ReplayButton } from './Recording.js';

const PICTURE_SIZE = 112;

/**
 * @typedef {object} ViewProps
 * @property {import('../../core/lessons/tracks.js').Track} track
 * @property {number | null} chosen
 * @property {(place: number) => void} [onChoose] Without it, the answer and its explanation show.
 * @property {boolean} [isTextOpen] Whether the script and the translation may be seen.
 * @property {boolean} [showsWhyAtOnce] Scrolls to the explanation, which a small phone hides below the options.
 * @property {React.ReactNode} [recording] Stands above a listening question while its text is not open.
 *
 * @typedef {import('../../core/exams/paper.js').PlacedQuestion & ViewProps} Props
 */

/** @param {Pick<Props, 'set' | 'isTextOpen'>} props */
const sharesScreen = ({ set, isTextOpen }) =>
  isHeard(set.type) ? isTextOpen : set.lines.length > 0;

/** It takes the spare room, which leaves the options near the thumb. @param {import('react-native').ViewProps} props */
const Sheet = ({ style, ...rest }) => <Panel {...rest} style={[style, styles.sheet]} />;

/** @param {Props} props */
function Prompt({
  track,
  set,
  question: { prompt, solution, picture },
  onChoose,
  isTextOpen,
  recording,
}) {
  const { type, scene, lines, questions } = set;
  const isAnswered = !onChoose;
  const isOnlySpoken = isHeard(type) && hasNarrator(track) && questions.length === 1;
  const showsScene = scene && (!scene.markup || (isHeard(type) && !hasNarrator(track)));
  const Frame = sharesScreen({ set, isTextOpen }) ? View : Sheet;
  return (
    <Frame testID="prompt" style={styles.prompt}>
      {!isTextOpen && recording}
      {!isAnswered && !QUESTION_TYPES[type].hasPassage && (
        <AppText variant="small" color="muted" centered={isHeard(type)}>
          {QUESTION_TYPES[type].instruction}
        </AppText>
      )}
      {!isAnswered && showsScene && <AppText>{scene.english}</AppText>}
      {picture && <Picture svg={picture} label={prompt.english} size={PICTURE_SIZE} />}
      {prompt.markup !== '' && (isAnswered || !isOnlySpoken) && (
        <ExamText
          markup={(isAnswered && solution) || prompt.markup}
          variant={lines.length || isHeard(type) ? 'inline' : 'sentence'}
          isTappable={isAnswered}
        />
      )}
      {isAnswered && prompt.english !== '' && <AppText color="muted">{prompt.english}</AppText>}
    </Frame>
  );
}

/** @param {Props} props */
function Question(props) {
  const { question, onChoose, showsWhyAtOnce } = props;
  const page = useRef(
    /** @type {React.ComponentRef<typeof import('react-native').ScrollView> | null} */ (null),
  );
  const [pageHeight, setPageHeight] = useState(0);
  const [why, setWhy] = useState(
    /** @type {{ id: string, y: number, height: number } | null} */ (null),
  );
  useEffect(() => {
    if (!showsWhyAtOnce || why?.id !== question.id || !pageHeight) return;
    const toItsEnd = why.y + why.height + SPACE.md - pageHeight;
    page.current?.scrollTo({ y: clamp(toItsEnd, 0, why.y), animated: false });
  }, [pageHeight, question.id, showsWhyAtOnce, why]);
  return (
    <Page
      ref={page}
      key={sharesScreen(props) ? question.id : null}
      contentContainerStyle={styles.page}
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
    >
      <Prompt {...props} />
      <Options {...props} />
      {!onChoose && (
        <Explanation
          question={question}
          onLayout={({ nativeEvent }) => setWhy({ id: question.id, ...nativeEvent.layout })}
        />
      )}
    </Page>
  );
}

/** The text and its question share the screen, and each scrolls. The question can be folded away. @param {Props} props */
function TextAndQuestion(props) {
  const { track, set, question, isTextOpen = false } = props;
  const { colors } = useTheme();
  const [foldedAt, setFoldedAt] = useState(/** @type {string | null} */ (null));
  const isFolded = foldedAt === question.id;
  const Chevron = isFolded ? ChevronUp : ChevronDown;
  const replay = isHeard(set.type) && <ReplayButton track={track} set={set} />;
  return (
    <>
      <Passage set={set} isOpen={isTextOpen} header={replay} />
      <View style={[styles.lowerPart, { borderColor: colors.outline }]}>
        <Tappable
          aria-expanded={!isFolded}
          onPress={() => setFoldedAt(isFolded ? null : question.id)}
          style={styles.fold}
        >
          <AppText variant="small" bold color="primary" maxScale={1.4} style={styles.label}>
            {isFolded ? 'Show the question' : 'More room for the text'}
          </AppText>
          <Chevron size={20} color={colors.primary} aria-hidden />
        </Tappable>
        {!isFolded && <Question {...props} />}
      </View>
    </>
  );
}

/**
 * One question of an exam, with its passage or its recording. Give it a new `key` for each set.
 * @param {Props} props
 */
export const ExamQuestionView = (props) =>
  sharesScreen(props) ? <TextAndQuestion {...props} /> : <Question {...props} />;

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  prompt: { gap: SPACE.xs },
  sheet: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.md },
  lowerPart: { maxHeight: '62%', borderTopWidth: 1 },
  fold: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  label: { flexShrink: 1 },
});
