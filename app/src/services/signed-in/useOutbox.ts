export function useOutbox(): void {}
