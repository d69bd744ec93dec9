import { KnownButton } from '../../components/deck/KnownButton.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';

/** One row at the end of a lesson's page. @param {{ subject: import('../../core/subject.js').Subject }} props */
export function PageActions({ subject }) {
  const openItem = useOpenItem();
  const known = <KnownButton scope={[subject]} kind="secondary" />;
  if (subject.kind !== 'word') return known;
  return (
    <ButtonRow>
      <Button kind="secondary" label="Full entry" onPress={() => openItem(subject)} />
      {known}
    </ButtonRow>
  );
}
