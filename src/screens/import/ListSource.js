import FileUp from 'lucide-react-native/icons/file-up';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { TextArea } from '../../components/ui/TextArea.js';
import { LIMITS } from '../../core/import/listText.js';

/**
 * The first step: choose a file, or paste.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.problem Why the last list was refused, if it was.
 * @param {string} props.pasted
 * @param {(text: string) => void} props.onPaste
 * @param {() => void} props.onReadPasted
 * @param {() => void} props.onReadFile
 * @param {() => void} props.onBack
 */
export function ListSource({ title, problem, pasted, onPaste, onReadPasted, onReadFile, onBack }) {
  const hasPasted = /\S/.test(pasted);
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Button
          kind={hasPasted ? 'secondary' : 'primary'}
          icon={FileUp}
          label="Choose a file"
          onPress={onReadFile}
        />
      }
    >
      <Page key={problem}>
        {problem ? (
          <Panel role="alert">
            <AppText color="vermilion">{problem}</AppText>
          </Panel>
        ) : (
          <AppText>
            Bring an Anki package with its history, a CSV or TSV file from a spreadsheet, or one
            word a line. You see the matches before anything is added.
          </AppText>
        )}
        <Section title="Paste a list, or choose a file below">
          <TextArea
            label="Your list"
            lines={5}
            placeholder={'食べる\n学校, がっこう, school'}
            value={pasted}
            onChangeText={onPaste}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
          />
          {hasPasted && <Button label="Look up these words" onPress={onReadPasted} />}
          <AppText variant="small" color="muted">
            A list can have up to {LIMITS}.
          </AppText>
        </Section>
      </Page>
    </Screen>
  );
}
