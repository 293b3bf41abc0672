import path from 'node:path';
import { FRONTEND_DIRECTORY } from './expoCli.js';
import { buildWebApp } from './webBuild.js';

console.log('Building the web app…');
await buildWebApp({ outputDirectory: path.join(FRONTEND_DIRECTORY, 'dist'), flags: process.argv.slice(2) });
console.log('Built frontend/dist.');
