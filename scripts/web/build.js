import { readFileSync } from 'node:fs';
import { APP, buildWeb } from './buildWeb.js';

// This folder gets published, so a download that failed must not slip the starter into it.
const { kind } = JSON.parse(readFileSync(`${APP.contentFolder}/content.json`, 'utf8'));
if (kind === 'starter' && process.env.CONTENT_SOURCES !== 'none') {
  console.error(
    'A release needs the full dictionary. Run `npm run content` while online, or set CONTENT_SOURCES=none for a trial build on the starter.',
  );
  process.exit(1);
}

await buildWeb(APP);
console.log(`The browser app is in ${APP.outFolder}.`);
