import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { isHeard, QUESTION_TYPES } from '../../core/exams/questionTypes.js';
import { hasNarrator } from '../../core/exams/recording.js';
import { Picture } from '../japanese/Picture.js';
import { AppText } from '../ui/AppText.js';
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
 * @property {React.ReactNode} [recording] Stands above a listening question while its text is not open.
 *
 * @typedef {import('../../core/exams/paper.js').PlacedQuestion & ViewProps} Props
 */

/** @param {Props} props */
function Prompt({ track, set, question: { prompt, solution, picture }, onChoose }) {
  const { type, scene, lines, questions } = set;
  const isAnswered = !onChoose;
  const isOnlySpoken = isHeard(type) && hasNarrator(track) && questions.length === 1;
  const showsScene = scene && (!scene.markup || (isHeard(type) && !hasNarrator(track)));
  return (
    <View testID="prompt" style={styles.prompt}>
      {!isAnswered && !QUESTION_TYPES[type].hasPassage && (
        <AppText variant="small" color="muted">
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
    </View>
  );
}

/** @param {Props} props */
const Question = (props) => (
  <Page key={props.question.id} contentContainerStyle={styles.page}>
    <Prompt {...props} />
    <Options {...props} />
    {!props.onChoose && <Explanation question={props.question} />}
  </Page>
);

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
      <View style={[!isFolded && styles.lowerPart, styles.ruled, { borderColor: colors.outline }]}>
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
export function ExamQuestionView(props) {
  const { set, isTextOpen, recording } = props;
  if (isHeard(set.type) ? isTextOpen : set.lines.length > 0) return <TextAndQuestion {...props} />;
  return (
    <>
      {recording && <View style={styles.recording}>{recording}</View>}
      <Question {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  prompt: { gap: SPACE.xs },
  recording: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  lowerPart: { flex: 1.5 },
  ruled: { borderTopWidth: 1 },
  fold: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  label: { flexShrink: 1 },
});
