import { emptyDatabase, scratchFolder, spawnServer } from '../support';

export async function twoProcesses(settings = {}) {
  const env = { ...(await emptyDatabase()), DATA_DIR: await scratchFolder(), ...settings };
  const [east, west] = await Promise.all([spawnServer(env), spawnServer(env)]);
  return { env, east, west };
}
