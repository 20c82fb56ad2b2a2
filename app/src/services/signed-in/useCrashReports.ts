export function useCrashReports(): void {}
