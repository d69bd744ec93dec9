// What hosts and networks do to a download, as values for `site.intercept`.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildPaths } from '../../scripts/content/buildFolder.js';
import { FIRST_VISIT_FOLDER } from '../../scripts/web/firstVisitDictionary.js';
import { packTightly } from '../../scripts/web/packFile.js';
import { STARTER_APP } from './test.js';

const firstVisitParts = await packTightly(buildPaths(FIRST_VISIT_FOLDER).database);

export const isPart = (file) => file.startsWith('parts/');
export const isOfFullDictionary = (file) =>
  isPart(file) &&
  !existsSync(join(STARTER_APP, file)) &&
  !firstVisitParts.some(({ part }) => part.file === file);

const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

export const MISHAPS = {
  cut: (bytes, response) => response.write(firstHalf(bytes), () => response.destroy()),
  stalled: (bytes, response) => response.write(firstHalf(bytes)),
  refused: (_, response) => response.writeHead(503).end(),
  fallbackPage: (_, response) =>
    response
      .writeHead(200, { 'content-type': 'text/html', 'cache-control': 'max-age=3600' })
      .end('<!doctype html><p>Back soon'),
};

/** Has a mishap befall the files that match, until `mend` is called. Every request is noted. */
export function breakSite(site, matches, mishap) {
  const host = { requests: [], broken: [], mend: () => (matches = () => false) };
  site.intercept = (file, bytes, response) => {
    host.requests.push(file);
    if (!matches(file)) return false;
    host.broken.push(file);
    mishap(bytes, response);
    return true;
  };
  return host;
}
