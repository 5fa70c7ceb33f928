import { quitApp } from '@test/interactions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addMessageRoutes,
  buildMessage,
} from '@test/fakeServer/routes/messageRoutes';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { MessageDetailScreen } from './MessageDetailScreen';
import { MessagesScreen } from './MessagesScreen';

const attachment = {
  id: 'map',
  fileName: 'Detour.pdf',
  contentType: 'application/pdf',
  sizeBytes: 1_572_864,
};

function createContextWithMessage(overrides = {}) {
  const context = createTestContext();
  addMessageRoutes(context.server, [
    buildMessage({ id: 'message', ...overrides }),
  ]);
  return context;
}

function renderMessage(context) {
  return renderScreen(context, MessageDetailScreen, {
    params: { messageId: 'message' },
  });
}

async function createContextWithStoredList() {
  const context = createContextWithMessage();
  await renderScreen(context, MessagesScreen);
  await screen.findByText('Bridge closed');
  await quitApp();
  return context;
}

describe('Messages', () => {
  it('puts the dot on unread messages only', async () => {
    const context = createTestContext();
    addMessageRoutes(context.server, [
      buildMessage(),
      buildMessage({ allowedActions: [] }),
    ]);

    await renderScreen(context, MessagesScreen);

    expect(await screen.findAllByLabelText('Unread')).toHaveLength(1);
  });

  it('offers a worker neither Sent nor New message', async () => {
    await renderScreen(createTestContext(), MessagesScreen);

    expect(await screen.findByText('No messages yet')).toBeVisible();
    expect(screen.queryByText(/^(Sent|New message)$/)).toBeNull();
  });
});

describe('MessageDetail', () => {
  it('shows a listed message that was never opened after an offline cold start', async () => {
    const context = await createContextWithStoredList();
    context.services.network.setOnline(false);

    await renderMessage(context);

    expect(await screen.findByText('Use Mill Road.')).toBeVisible();
    expect(screen.getByText('Offline. Last updated 06:00.')).toBeVisible();
  });

  it('marks a message that was opened offline read on reconnect', async () => {
    const context = await createContextWithStoredList();
    context.services.network.setOnline(false);
    await renderMessage(context);
    await screen.findByText('Use Mill Road.');

    await act(async () => context.services.network.setOnline(true));

    await waitFor(() =>
      expect(
        context.server.listRequests('post', '/messages/{id}/read'),
      ).toHaveLength(1),
    );
  });

  it('hides the stored copy of a message that was deleted', async () => {
    const context = await createContextWithStoredList();
    context.server.setError('get', '/messages/{id}', 404, 'not_found');

    await renderMessage(context);

    expect(
      await screen.findByText('This is no longer available.'),
    ).toBeVisible();
    expect(screen.queryByText('Use Mill Road.')).toBeNull();
  });

  it('hands a tapped attachment to the share sheet', async () => {
    const context = createContextWithMessage({ attachments: [attachment] });
    context.server.setHandler(
      'get',
      '/attachments/{id}',
      () => new Response('%PDF-1.4'),
    );
    await renderMessage(context);

    fireEvent.press(await screen.findByText('PDF · 1.5 MB'));

    await waitFor(() =>
      expect(context.services.files.shareFile).toHaveBeenCalled(),
    );
    const [{ content, ...description }] =
      context.services.files.shareFile.mock.lastCall;
    expect(description).toEqual({
      name: 'Detour.pdf',
      mimeType: 'application/pdf',
    });
    expect(Buffer.from(content).toString()).toBe('%PDF-1.4');
  });
});
