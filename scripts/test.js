import { findBrowser } from './find-browser.js';
import { build, install, run } from './steps.js';

install();
build();
if (!findBrowser()) run('npx playwright install --with-deps chromium');

run('npm run lint');
run('npm run types');
run('npx vitest run');
run('npm test -w app');
run('npx playwright test');
