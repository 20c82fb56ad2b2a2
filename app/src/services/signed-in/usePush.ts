export function usePush(): void {}
