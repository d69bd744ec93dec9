import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { countOf } from '../../core/text/wording.js';
import { Button } from '../ui/Button.js';
import { Figures } from '../ui/Figures.js';
import { Message } from '../ui/Message.js';
import { Panel } from '../ui/Panel.js';
import { Page, Screen } from '../ui/Screen.js';
import { Section } from '../ui/Section.js';
import { SolutionLine } from './SolutionLine.js';

/**
 * The screen that follows a round.
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../core/tests/round.js').RoundResult} props.result
 * @param {() => void} props.onBack
 * @param {React.ReactNode} [props.children] A button that leads on, in place of Done.
 */
export function RoundSummary({
  title,
  result: { total, right, missed, unheard },
  onBack,
  children,
}) {
  const { colors } = useTheme();
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={children ?? <Button label="Done" onPress={onBack} />}
    >
      <Page>
        <Message
          title={missed.length || unheard ? 'Round finished' : 'Right every time'}
          text={
            unheard
              ? `The voice failed, so this leaves out ${countOf(unheard, 'listening question')}.`
              : undefined
          }
        >
          <Panel>
            <Figures
              figures={[
                { label: 'Right first time', value: `${right} of ${total}`, color: 'green' },
                { label: 'Took another try', value: missed.length },
              ]}
            />
          </Panel>
        </Message>
        {missed.length > 0 && (
          <Section title="Worth another look">
            {missed.map((question, index) => (
              <View key={index} style={[styles.entry, { borderColor: colors.hairline }]}>
                <SolutionLine question={question} />
              </View>
            ))}
          </Section>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: SPACE.md, borderBottomWidth: 1 } });
