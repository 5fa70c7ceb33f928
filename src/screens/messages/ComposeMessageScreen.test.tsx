import { pressButton } from '@test/interactions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { ComposeMessageScreen } from './ComposeMessageScreen';

const attachment = {
  id: 'map',
  fileName: 'Detour.pdf',
  contentType: 'application/pdf',
  sizeBytes: 2048,
};

async function renderFilledForm() {
  const context = createTestContext();
  context.server.setHandler('post', '/messages/recipient-count', () => ({
    count: 12,
  }));
  context.server.setHandler('post', '/attachments', () => attachment);
  await renderScreen(context, ComposeMessageScreen);
  fireEvent.changeText(
    await screen.findByLabelText('Subject'),
    'Bridge closed',
  );
  fireEvent.changeText(screen.getByLabelText('Message'), 'Use Mill Road.');
  return context;
}

function attachFile({ services }, sizeBytes = 2048) {
  services.files.pickFile.mockResolvedValue({
    name: 'Detour.pdf',
    sizeBytes,
    content: new Blob(['%PDF-1.4']),
  });
  return pressButton('Attach a file');
}

it('does not send while a file is uploading', async () => {
  const context = await renderFilledForm();
  context.server.setHandler(
    'post',
    '/attachments',
    () => new Promise(() => undefined),
  );
  await attachFile(context);

  await pressButton('Send to 12 people');

  expect(
    await screen.findByText(/A file has not been uploaded/),
  ).toBeOnTheScreen();
  expect(context.server.listRequests('post', '/messages')).toEqual([]);
});

it('refuses a file over 10 MB without uploading it', async () => {
  const context = await renderFilledForm();

  await attachFile(context, 10 * 1024 * 1024 + 1);

  expect(await screen.findByText(/too large to send/)).toBeVisible();
  expect(context.server.listRequests('post', '/attachments')).toEqual([]);
});

it('sends a file whose failed upload was retried', async () => {
  const context = await renderFilledForm();
  context.server.setError('post', '/attachments', 503, 'unavailable');
  await attachFile(context);
  await screen.findByText('Retry');
  context.server.setHandler('post', '/attachments', () => attachment);

  await pressButton('Retry');
  await screen.findByText('PDF · 2 KB');
  await pressButton('Send to 12 people');

  await waitFor(() =>
    expect(context.server.listRequests('post', '/messages')).toMatchObject([
      { body: { attachmentIds: ['map'] } },
    ]),
  );
});

it('disables attaching at five files', async () => {
  const context = await renderFilledForm();

  for (let fileCount = 0; fileCount < 5; fileCount++) await attachFile(context);

  await waitFor(() =>
    expect(screen.getAllByText('PDF · 2 KB')).toHaveLength(5),
  );
  expect(screen.getByRole('button', { name: 'Attach a file' })).toBeDisabled();
});

it('repeats the same id and text after a failed send', async () => {
  const { server } = await renderFilledForm();
  server.setError('post', '/messages', 503, 'unavailable');
  await pressButton('Send to 12 people');
  await screen.findByText(/server is unavailable/);

  await pressButton('Send to 12 people');

  await waitFor(() =>
    expect(server.listRequests('post', '/messages')).toHaveLength(2),
  );
  const [firstRequest, secondRequest] = server.listRequests(
    'post',
    '/messages',
  );
  expect(firstRequest.body).toHaveProperty('id');
  expect(secondRequest.body).toEqual(firstRequest.body);
});
