// Turns each .env file into the build settings that Xcode needs. The Podfile runs this.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

const appPath = (...parts) => join(import.meta.dirname, '..', ...parts);
const { version } = JSON.parse(readFileSync(appPath('package.json'), 'utf8'));
const defaultIds = { production: 'org.giveaway.app', staging: 'org.giveaway.app.staging' };

for (const [stage, defaultId] of Object.entries(defaultIds)) {
  const file = appPath(`.env.${stage}`);
  const env = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
  if (env.SERVER_URL && !URL.canParse(env.SERVER_URL)) {
    throw new Error(`SERVER_URL in .env.${stage} must be an address such as https://example.org`);
  }
  const settings = {
    APP_ID: env.APP_ID || defaultId,
    LINK_HOST: new URL(env.SERVER_URL || 'http://localhost').hostname,
    DEVELOPMENT_TEAM: env.APPLE_TEAM_ID ?? '',
    MARKETING_VERSION: version,
    CURRENT_PROJECT_VERSION: env.BUILD_NUMBER || 1,
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name} = ${value}\n`);
  writeFileSync(appPath(`ios/Settings/${stage}.local.xcconfig`), lines.join(''));
}
