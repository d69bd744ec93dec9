import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Repeat from 'lucide-react-native/icons/repeat';
import { DoorRow } from '../../components/ui/DoorRow.js';
import { Section } from '../../components/ui/Section.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { isDeckEmpty } from '../../core/review/queue.js';
import { REVISION_HINT } from './stepFaces.js';

/**
 * What is no step of the day, each with a line that says what it is.
 * @param {Pick<import('../../navigations/routes.js').TabProps<'Home'>, 'navigation'> & { home: import('../../context/home/readHome.js').Home }} props
 */
export function MoreToDo({ navigation, home }) {
  const counts = useQueueCounts();
  return (
    <Section title="More">
      {home.weakCards > 0 && (
        <DoorRow
          icon={Repeat}
          label="Daily revision"
          hint={REVISION_HINT}
          onPress={() => navigation.navigate('Revision')}
        />
      )}
      {!home.plan && (
        <DoorRow
          icon={Calendar}
          label="Set an exam date"
          hint="Get a pace that finishes in time."
          onPress={() => navigation.navigate('Plan')}
        />
      )}
      <DoorRow
        icon={ClipboardCheck}
        label="Mock test"
        hint="A quick test, or a full paper."
        onPress={() => navigation.navigate('Tests')}
      />
      {isDeckEmpty(counts) && (
        <DoorRow
          icon={FileUp}
          label="Import from Anki"
          hint="Bring a deck, with its history."
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </Section>
  );
}
