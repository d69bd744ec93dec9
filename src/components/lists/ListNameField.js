import { useState } from 'react';
import { AnswerField } from '../ui/AnswerField.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';

const LONGEST_NAME = 60;

/**
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.action
 * @param {string} props.first
 * @param {string[]} [props.taken] Names that it may not have.
 * @param {(name: string) => void} props.onDone
 */
export function ListNameField({ label, action, first, taken = [], onDone }) {
  const [text, setText] = useState(first);
  const name = text.trim().replace(/\s+/g, ' ');
  const problem =
    ([...name].length > LONGEST_NAME && `A name can have up to ${LONGEST_NAME} characters.`) ||
    (taken.includes(name) && 'Another list has that name.');
  const finish = () => name && !problem && onDone(name);
  return (
    <>
      <AnswerField
        label={label}
        autoCapitalize="sentences"
        value={text}
        onChangeText={setText}
        onSubmitEditing={finish}
      />
      {problem && (
        <AppText role="alert" variant="small" color="vermilion">
          {problem}
        </AppText>
      )}
      <Button label={action} disabled={!name || Boolean(problem)} onPress={finish} />
    </>
  );
}
