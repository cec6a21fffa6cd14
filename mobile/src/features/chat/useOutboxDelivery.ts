export function useOutboxDelivery(): void {}
