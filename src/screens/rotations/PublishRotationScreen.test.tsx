import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@test/interactions';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { PublishRotationScreen } from './PublishRotationScreen';

const counts = {
  memberCount: 60,
  createdShiftCount: 7300,
  removedShiftCount: 0,
  conflictCount: 0,
};
const unfinishedGeneration = {
  ...counts,
  id: 'generation-1',
  mode: 'extend',
  startDate: '2027-01-08',
  endDate: '2028-01-07',
  processedMemberCount: 25,
  isComplete: false,
};

async function renderPublishScreen({ plan = {}, rotation = {} } = {}) {
  const context = createTestContext();
  const { server } = context;
  server.setHandler('post', '/rotations/{id}/generation-preview', () => ({
    ...counts,
    keptShiftCount: 0,
    conflicts: [],
    ...plan,
  }));
  server.setHandler(
    'post',
    '/rotations/{id}/generations',
    () => unfinishedGeneration,
  );
  server.setHandler('post', '/generations/{id}/advance', () => ({
    ...unfinishedGeneration,
    processedMemberCount: 60,
    isComplete: true,
  }));
  await renderScreen(context, PublishRotationScreen, {
    params: {
      rotation: {
        id: 'rotation-1',
        name: '24/48',
        publishedThroughDate: '2027-03-01',
        ...rotation,
      },
    },
  });
  return server;
}

it('disables Publish when every date is published', async () => {
  await renderPublishScreen({ plan: { createdShiftCount: 0 } });

  await screen.findByText(/no new shifts to publish/);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('keeps the progress and offers Resume after a failed batch', async () => {
  const server = await renderPublishScreen();
  server.setError(
    'post',
    '/generations/{id}/advance',
    409,
    'crew_record_archived',
    { name: 'Station 1' },
  );
  await screen.findByText('7,300');

  await pressButton('Publish');

  expect(await screen.findByText(/Station 1 is archived/)).toBeOnTheScreen();
  expect(screen.getByText('25 of 60 members')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('resumes an unfinished generation without creating another', async () => {
  const server = await renderPublishScreen({
    rotation: { unfinishedGeneration },
  });
  await screen.findByText('25 of 60 members');

  await pressButton('Resume');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(server.listRequests('post', '/rotations/{id}/generations')).toEqual(
    [],
  );
});

it('asks before it removes shifts', async () => {
  const server = await renderPublishScreen({
    plan: { createdShiftCount: 0, removedShiftCount: 40 },
  });
  await pressControl('radio', 'Withdraw');
  await screen.findByText('40');

  await pressButton('Withdraw shifts');

  expect(
    screen.getByText('Take 40 shifts off the schedule?'),
  ).toBeOnTheScreen();
  expect(server.listRequests('post', '/rotations/{id}/generations')).toEqual(
    [],
  );
});
