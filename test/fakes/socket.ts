export function createFakeSocketFactory() {
  return () => ({ close: () => undefined });
}
