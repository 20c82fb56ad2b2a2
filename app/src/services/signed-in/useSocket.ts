export function useSocket(): void {}
