import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { useSession } from '../../stores/session.store';
import { useSettings } from '../../stores/settings.store';
import { api } from '../api';
import { showUnseenCount } from '../system-notifications.service';
import { loadToken } from '../token.service';
import { raiseInSystem } from './raise';

const TASK = 'fetch-inbox';
/** The shortest that Android allows. iOS takes it as a wish. */
const INTERVAL_MINUTES = 15;

async function fetchInbox(): Promise<void> {
  // The system may start the app for this task alone, with nothing loaded yet.
  if (!useSession.getState().me) {
    await useSettings.persist.rehydrate();
    if (!(await loadToken())) return;
  }
  const { items, unseen } = await api('notifications');
  await raiseInSystem(items);
  await showUnseenCount(unseen);
}

// It must be defined as the bundle loads, or the library takes the task for removed.
TaskManager.defineTask(TASK, () =>
  fetchInbox().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

export function startInboxTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}

export function stopInboxTask(): Promise<void> {
  return BackgroundTask.unregisterTaskAsync(TASK);
}
