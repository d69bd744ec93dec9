import { readFileSync } from 'node:fs';
import { buildStarterWeb } from '../../scripts/web/buildStarterWeb.js';

export default async function buildApps() {
  if (JSON.parse(readFileSync('build/content.json', 'utf8')).kind !== 'full') {
    throw new Error('The browser tests need the full dictionary: run `npm run content` first.');
  }
  await buildStarterWeb();
}
