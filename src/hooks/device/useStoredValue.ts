import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

/** A JSON value kept on this phone and shared by every component that names `key`. Undefined while it loads. */
export function useStoredValue<Value>(
  key: string,
  defaultValue: Value,
): [value: Value | undefined, saveValue: (value: Value) => Promise<void>] {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['storedValue', key];
  const { data } = useQuery({
    queryKey,
    staleTime: 'static',
    queryFn: (): Promise<Value> =>
      storage
        .getItem(key)
        .then((stored) => (stored === null ? defaultValue : JSON.parse(stored)))
        .catch(() => defaultValue),
  });

  async function saveValue(value: Value): Promise<void> {
    await storage.setItem(key, JSON.stringify(value));
    queryClient.setQueryData(queryKey, value);
  }
  return [data, saveValue];
}
