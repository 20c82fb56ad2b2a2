import { useEffect } from 'react';
import { useMe } from '../../stores/session.store';
import { useApiQuery } from '../api';

let capture: ((error: unknown) => void) | undefined;

/** For errors that an error boundary keeps from Sentry's own handlers. */
export function reportCrash(error: unknown): void {
  capture?.(error);
}

/** Sentry is not even loaded unless the server names a DSN. */
export function useCrashReports(): void {
  const userId = useMe().id;
  const dsn = useApiQuery('crashReporting', {}, { staleTime: Infinity }).data?.dsn;

  useEffect(() => {
    if (!dsn) return;
    // Failing to load the reporter must not disturb the app.
    const started = import('../crash-reports.service').then(
      ({ startCrashReports, stopCrashReports, captureCrash }) => {
        startCrashReports(dsn, userId);
        capture = captureCrash;
        return stopCrashReports;
      },
      () => undefined,
    );
    return () => void started.then(stop => stop?.());
  }, [dsn, userId]);
}
