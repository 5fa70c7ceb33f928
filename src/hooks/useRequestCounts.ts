export function useWaitingRequestCount(): number | undefined {
  return undefined;
}
