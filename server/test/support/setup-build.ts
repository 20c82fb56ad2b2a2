import { execSync } from 'node:child_process';

/** Workers and the command line run from the bundle. */
export default function setup() {
  execSync('npm run --silent build:server', { stdio: 'inherit' });
}
