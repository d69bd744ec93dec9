import { Screen } from '../../components/ui/Screen.js';
import { useHome } from '../../context/home/homeQueries.js';
import { useAppSelector } from '../../context/store/storeHooks.js';
import { Today } from './Today.js';
import { Welcome } from './Welcome.js';

/** @typedef {import('../../navigations/routes.js').TabProps<'Home'>} Props */

/** Drawn in two steps, the page would move under the thumb. @param {Pick<Props, 'navigation'>} props */
function TodayOnceRead({ navigation }) {
  const home = useHome();
  return home ? <Today navigation={navigation} home={home} /> : <Screen title="Today" />;
}

/** @param {Props} props */
export function HomeScreen({ navigation }) {
  const needsWelcome = useAppSelector(
    ({ settings: { source, values } }) =>
      source === 'absent' || (values.isSettingUp && values.lastStudyDate === null),
  );
  return needsWelcome ? <Welcome /> : <TodayOnceRead navigation={navigation} />;
}
