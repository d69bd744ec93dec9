import { DownloadProgress } from '../components/dictionary/DownloadProgress.js';
import { Headword } from '../components/japanese/Headword.js';
import { FullPage } from '../components/ui/FullPage.js';
import { Message } from '../components/ui/Message.js';

/** While a browser fetches the course, which the app cannot open without. */
export function FirstVisitScreen() {
  return (
    <FullPage>
      <Headword text="ことば" />
      <Message title="Getting the course" text="The full dictionary follows while you learn.">
        <DownloadProgress label="Getting the course" />
      </Message>
    </FullPage>
  );
}
