import { copyErrorDetails } from '../../context/host/errors.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';

/** @param {{ message: string }} props */
export const ErrorDetails = ({ message }) => (
  <>
    <AppText variant="small" color="muted" centered selectable>
      {message}
    </AppText>
    <Button kind="plain" label="Copy details" onPress={copyErrorDetails} />
  </>
);
