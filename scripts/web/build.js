import { buildWeb } from './buildWeb.js';

await buildWeb({ contentFolder: 'build', outFolder: 'build/web' });
console.log('The browser app is in build/web.');
