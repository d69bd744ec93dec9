import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Section } from '../../components/ui/Section.js';
import { install, useStorageState } from '../../context/backup/useLastingStorage.js';

export function InstallSection() {
  const storage = useStorageState();
  if (storage.risk !== 'eviction' || storage.install === 'done') return null;
  return (
    <Section title="Install the app">
      <AppText color="muted">
        A browser may erase a site’s data when space runs low, or after a week away. An installed
        app is safer.
      </AppText>
      {storage.install === 'offered' ? (
        <Button kind="secondary" label="Install the app" onPress={install} />
      ) : (
        <AppText color="muted">
          Choose “Install” or “Add to Home Screen” in the browser’s menu or under Share. On an
          iPhone it starts empty, so save a backup here and restore it there.
        </AppText>
      )}
    </Section>
  );
}
