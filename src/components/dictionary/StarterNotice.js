import { canGetFullContent } from '../../context/launch/downloadActions.js';
import { useContentInfo } from '../../context/store/storeHooks.js';
import { countOf } from '../../core/text/wording.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { DownloadProgress } from './DownloadProgress.js';

/**
 * Says that only the starter dictionary is here, if so, and whether the full one is on its way.
 * @param {object} props
 * @param {string} [props.lacks] The one thing that the screen goes without, such as "Stroke order".
 * @param {import('react-native').ViewProps['style']} [props.style]
 */
export function StarterNotice({ lacks, style }) {
  const { kind, entryCount } = useContentInfo();
  if (kind !== 'starter') return null;
  const limit = lacks
    ? `${lacks} comes with the full dictionary.`
    : `For now the app has only the ${countOf(entryCount, 'word')} of the course. Other words, rare kanji and the stroke order of kanji come with the full dictionary.`;
  return (
    <Panel style={style}>
      <AppText variant="small" color="muted">
        <AppText variant="small" bold>
          {canGetFullContent
            ? 'The full dictionary is on its way.'
            : 'This is the starter dictionary.'}
        </AppText>{' '}
        {limit}
        {!canGetFullContent &&
          ' This app was built without it: run “npm run content” while online, then start the app again. Your progress stays.'}
      </AppText>
      {canGetFullContent && <DownloadProgress label="Downloading the full dictionary" />}
    </Panel>
  );
}
