import { useContentInfo } from '../../context/store/storeHooks.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { Page } from '../ui/Screen.js';

/**
 * Draws what reads the full dictionary's own tables, or on the starter says that it is needed.
 * @param {{ lacks: string, children: React.ReactNode }} props
 */
export const FullDictionaryOnly = ({ lacks, children }) =>
  useContentInfo().kind === 'starter' ? (
    <Page>
      <StarterNotice lacks={lacks} />
    </Page>
  ) : (
    children
  );
