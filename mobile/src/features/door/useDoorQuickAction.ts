export function useDoorQuickAction(): void {}
