export function useSessionUpkeep(): void {}
