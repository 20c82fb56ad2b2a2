// The phone's notification centre and task scheduler. Tests reach them through `system`.
jest.mock('expo-notifications', () => {
  const { Platform } = require('react-native');
  const system = {
    listeners: new Set(),
    reset() {
      Object.assign(system, { status: 'undetermined', answer: 'granted', asked: 0, badge: 0 });
      Object.assign(system, { shown: new Map(), channels: new Set(), lastResponse: null });
    },
    tap(request) {
      system.lastResponse = { notification: { request } };
      for (const listener of system.listeners) listener(system.lastResponse);
    },
  };
  system.reset();
  const permission = async () => ({
    status: system.status,
    granted: system.status === 'granted',
    canAskAgain: system.status !== 'denied',
  });
  return {
    system,
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: permission,
    async requestPermissionsAsync() {
      if (Platform.OS === 'android' && system.channels.size === 0) return permission();
      system.asked++;
      system.status = system.answer;
      return permission();
    },
    setNotificationChannelAsync: async id => void system.channels.add(id),
    async scheduleNotificationAsync(request) {
      if (request.trigger && !system.channels.has(request.trigger.channelId)) {
        throw new Error('No such channel');
      }
      system.shown.set(request.identifier, request);
    },
    dismissAllNotificationsAsync: async () => system.shown.clear(),
    setBadgeCountAsync: async count => void (system.badge = count),
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      system.listeners.add(listener);
      return { remove: () => system.listeners.delete(listener) };
    },
  };
});

jest.mock('expo-task-manager', () => {
  const defined = new Map();
  return { defined, defineTask: (name, run) => defined.set(name, run) };
});

jest.mock('expo-background-task', () => {
  const { defined } = require('expo-task-manager');
  const registered = new Map();
  return {
    registered,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    async registerTaskAsync(name, options) {
      if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
      registered.set(name, options);
    },
    unregisterTaskAsync: async name => void registered.delete(name),
  };
});
