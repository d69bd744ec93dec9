import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { ExampleRow } from '../../components/japanese/ExampleRow.js';
import { SolutionLine } from '../../components/tests/SolutionLine.js';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { optionText } from '../../core/tests/question.js';

/** @param {{ mistake: import('../../context/tests/readResult.js').Mistake }} props */
export function MistakeRow({ mistake: { question, chosen, subject } }) {
  const { colors } = useTheme();
  const openItem = useOpenItem();
  const example = subject?.kind === 'word' && subject.word.course?.example;
  return (
    <View style={[styles.mistake, { borderColor: colors.hairline }]}>
      {subject ? (
        <Tappable
          aria-label={`Open ${subject.headword}`}
          onPress={() => openItem(subject)}
          style={styles.link}
        >
          <View style={styles.fill}>
            <SolutionLine question={question} />
          </View>
          <ChevronRight size={20} color={colors.primary} aria-hidden />
        </Tappable>
      ) : (
        <SolutionLine question={question} />
      )}
      <View style={[styles.answers, { backgroundColor: colors.sunken }]}>
        <AppText variant="small" color="muted">
          {(question.type !== 'word' && question.prompt.english) || question.ask}
        </AppText>
        <AppText color="vermilion">
          {chosen === null ? 'Time ran out' : `You chose: ${optionText(question, chosen)}`}
        </AppText>
        <AppText color="green">{`Right answer: ${optionText(question, question.answer)}`}</AppText>
      </View>
      {example && <ExampleRow example={example} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mistake: { gap: SPACE.md, paddingVertical: SPACE.lg, borderBottomWidth: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  answers: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.md },
});
