import { createFakeStorage } from '@test/fakes/storage';
import { createBoundedStorage } from './boundedStorage';

const largeValue = 'x'.repeat(900_000);

it('drops the least recently written row when the budget is full', async () => {
  const storage = createFakeStorage(new Map([['punchQueue', largeValue]]));
  const cache = createBoundedStorage(storage, 'index');

  await Promise.all(
    ['a', 'b', 'c', 'a', 'd'].map((key) => cache.setItem(key, largeValue)),
  );

  expect([...(await storage.getAllKeys())].sort()).toEqual([
    'a',
    'c',
    'd',
    'index',
    'punchQueue',
  ]);
});

it('does not store a row that Android could not read back', async () => {
  const cache = createBoundedStorage(createFakeStorage(), 'index');

  await cache.setItem('a', largeValue.repeat(2));

  expect(await cache.getItem('a')).toBeNull();
});

it('keeps writing after its index is corrupted', async () => {
  const cache = createBoundedStorage(
    createFakeStorage(new Map([['index', '{"a"']])),
    'index',
  );

  await cache.setItem('a', 'value');

  expect(await cache.getItem('a')).toBe('value');
});
