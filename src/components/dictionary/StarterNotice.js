import { useContentInfo } from '../../context/store/storeHooks.js';
import { countOf } from '../../core/text/wording.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';

/**
 * Says that only the starter dictionary is here, if so, and how to get the full one.
 * @param {{ style?: import('react-native').ViewProps['style'] }} props
 */
export function StarterNotice({ style }) {
  const { kind, entryCount } = useContentInfo();
  if (kind !== 'starter') return null;
  return (
    <Panel style={style}>
      <AppText variant="small" color="muted">
        <AppText variant="small" bold>
          This is the starter dictionary
        </AppText>
        , with the {countOf(entryCount, 'word')} of the course. For the full one, run “npm run
        content” while online, then start the app again. Your progress stays.
      </AppText>
    </Panel>
  );
}
