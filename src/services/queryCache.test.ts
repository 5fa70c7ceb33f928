import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { hasForegroundObserver, invalidateTopics } from './queryCache';

function observeQuery(...observerMetas) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn().mockResolvedValue('current');
  for (const meta of observerMetas)
    new QueryObserver(queryClient, {
      queryKey: ['pto'],
      queryFn,
      initialData: 'stored',
      staleTime: Infinity,
      gcTime: Infinity,
      meta: { topics: ['pto'], ...meta },
    }).subscribe(jest.fn());
  return { queryClient, queryFn };
}

it('refetches an offline copy on a live update', async () => {
  const { queryClient, queryFn } = observeQuery({ isBackground: true });

  await invalidateTopics(queryClient, ['pto']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('only marks an offline copy as stale after a write', async () => {
  const { queryClient, queryFn } = observeQuery({ isBackground: true });

  await invalidateTopics(queryClient, 'all', hasForegroundObserver);

  expect(queryFn).not.toHaveBeenCalled();
  expect(queryClient.getQueryState(['pto']).isInvalidated).toBe(true);
});

it('refetches after a write an offline copy that a screen also reads', async () => {
  const { queryClient, queryFn } = observeQuery({}, { isBackground: true });

  await invalidateTopics(queryClient, 'all', hasForegroundObserver);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
