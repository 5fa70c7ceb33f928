import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@test/fakeServer/responses';
import { pressButton } from '@test/interactions';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { ImportScreen } from './ImportScreen';

const dateProblem = {
  rowNumber: 7,
  columnIndex: 27,
  columnTitle: '',
  value: 'soon',
  code: 'unreadable_date',
  reason: '',
  params: {},
};

function buildReport(problems = []) {
  return {
    sheetName: '',
    sheetNames: [],
    columns: [],
    availableFields: [],
    addCount: 2,
    updateCount: 0,
    skipCount: 0,
    keptBalanceCount: 0,
    invitationCount: 0,
    sampleRows: [],
    newUnitNames: [],
    newPositionNames: [],
    newPtoTypeNames: [],
    problemCount: problems.length,
    problems,
  };
}

async function renderWithFile(handleImport, sizeBytes = 100) {
  const context = createTestContext();
  context.server.setHandler('post', '/imports/members', handleImport);
  context.services.files.pickFile.mockResolvedValue({
    name: 'Roster.csv',
    sizeBytes,
    content: new Blob(['Name,Email']),
  });
  await renderScreen(context, ImportScreen);
  await pressButton('Choose a file');
  return () =>
    context.server
      .listRequests('post', '/imports/members')
      .map(({ query }) => query.dryRun);
}

it('uploads the file once for the preview and once for the import', async () => {
  const listDryRunValues = await renderWithFile(() => buildReport());

  await pressButton('Import 2 members');

  expect(await screen.findByText('Members imported')).toBeOnTheScreen();
  expect(listDryRunValues()).toEqual(['true', 'false']);
});

it('names the row, column and cause of a problem instead of offering the import', async () => {
  await renderWithFile(() => buildReport([dateProblem]));

  expect(await screen.findByText('Row 7 · Column AB')).toBeOnTheScreen();
  expect(screen.getByText(/“soon” is not a date/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

it('previews a corrected file that has the same name', async () => {
  await renderWithFile(
    jest
      .fn(() => buildReport())
      .mockReturnValueOnce(buildReport([dateProblem])),
  );

  await pressButton('Choose the corrected file');

  expect(
    await screen.findByRole('button', { name: 'Import 2 members' }),
  ).toBeEnabled();
});

it('shows the problems that arose after the preview', async () => {
  await renderWithFile(
    jest
      .fn()
      .mockReturnValueOnce(buildReport())
      .mockReturnValueOnce(buildErrorResponse(422, 'import_has_problems'))
      .mockReturnValue(buildReport([dateProblem])),
  );

  await pressButton('Import 2 members');

  expect(await screen.findByText('Row 7 · Column AB')).toBeOnTheScreen();
});

it('refuses a file over 10 MB without uploading it', async () => {
  const listDryRunValues = await renderWithFile(
    () => buildReport(),
    11 * 1024 * 1024,
  );

  expect(
    await screen.findByText(/A file can be up to 10 MB/),
  ).toBeOnTheScreen();
  expect(listDryRunValues()).toEqual([]);
});

it('retries a preview after a server outage', async () => {
  await renderWithFile(
    jest
      .fn()
      .mockReturnValueOnce(buildErrorResponse(503, 'unavailable'))
      .mockReturnValue(buildReport()),
  );

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: 'Import 2 members' }),
  ).toBeEnabled();
});
