import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { pressButton, quitApp } from '@test/interactions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { buildShift, parseTime } from '@test/fakeServer/builders';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import {
  AppText,
  Button,
  FormField,
  FormScreen,
  QueryContent,
  Screen,
  Sheet,
  TextField,
} from '.';

function NotesScreen() {
  const query = useApiQuery({
    queryKey: ['notes'],
    topics: [],
    isPersisted: true,
    load: (api) =>
      unwrapResponse(
        api.GET('/shifts/{id}', { params: { path: { id: 'shift' } } }),
      ),
  });
  return (
    <Screen title="Notes">
      <QueryContent query={query}>
        {(shift) => <AppText>{shift.notes.trim()}</AppText>}
      </QueryContent>
    </Screen>
  );
}

function NameFormScreen() {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '' },
  });
  const mutation = useApiMutation({
    send: (api, body) => unwrapResponse(api.POST('/units', { body })),
  });
  return (
    <FormScreen
      title="Unit"
      submitLabel="Save"
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => mutation.mutate(values))}
    >
      <FormField control={control} name="name" isRequired>
        {(field) => <TextField label="Name" {...field} />}
      </FormField>
    </FormScreen>
  );
}

async function renderCachedNotes() {
  const context = createTestContext();
  context.server.shifts = [buildShift({ id: 'shift', notes: 'Rig check' })];
  await renderScreen(context, NotesScreen);
  await screen.findByText('Rig check');
  await quitApp();
  return context;
}

async function submitName(context) {
  await renderScreen(context, NameFormScreen);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Station 9');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('QueryContent', () => {
  it('offers Retry when a read fails with nothing cached', async () => {
    const context = createTestContext();
    context.server.setError('get', '/shifts/{id}', 503, 'unavailable');

    await renderScreen(context, NotesScreen);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('offers no Retry for a record that is gone', async () => {
    const context = createTestContext();
    context.server.setError('get', '/shifts/{id}', 404, 'not_found');

    await renderScreen(context, NotesScreen);

    await screen.findByText('This is no longer available.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('shows cached data with its age after an offline cold start', async () => {
    const context = await renderCachedNotes();
    jest.setSystemTime(new Date(parseTime('01-08 09:00')));
    context.services.network.setOnline(false);

    await renderScreen(context, NotesScreen);

    expect(
      await screen.findByText('Offline. Last updated 06:00.'),
    ).toBeVisible();
    expect(screen.getByText('Rig check')).toBeVisible();
  });

  it('signs out on a 401', async () => {
    const context = createTestContext();
    context.server.setError('get', '/shifts/{id}', 401, 'unauthenticated');

    await renderScreen(context, NotesScreen);

    expect(await screen.findByText('Signed out')).toBeVisible();
  });

  it("stays signed in on a captive portal's 401", async () => {
    const context = createTestContext();
    context.server.setHandler(
      'get',
      '/shifts/{id}',
      () => new Response('<html></html>', { status: 401 }),
    );

    await renderScreen(context, NotesScreen);

    expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
  });
});

describe('FormScreen', () => {
  it('closes after a successful write', async () => {
    const context = createTestContext();
    context.server.setHandler(
      'post',
      '/units',
      () => context.server.organization.units[0],
    );

    await submitName(context);

    expect(await screen.findByText('Previous screen')).toBeVisible();
  });

  it('keeps the input beside a refusal', async () => {
    const context = createTestContext();
    context.server.setError('post', '/units', 409, 'record_archived', {
      name: 'Station 2',
    });

    await submitName(context);

    expect(
      await screen.findByText('Station 2 is archived. Choose another.'),
    ).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Station 9');
  });

  it('clears a refusal when the input changes', async () => {
    const context = createTestContext();
    context.server.setError('post', '/units', 403, 'forbidden');
    await submitName(context);
    const refusal = await screen.findByText(/don't have permission/);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Station 10');

    await waitFor(() => expect(refusal).not.toBeOnTheScreen());
  });

  it('closes when discarding the input is confirmed', async () => {
    await renderScreen(createTestContext(), NameFormScreen);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Station 9');
    await pressButton('Close');

    await pressButton('Discard');

    expect(await screen.findByText('Previous screen')).toBeVisible();
  });

  it('asks before discarding input', async () => {
    await renderScreen(createTestContext(), NameFormScreen);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Station 9');

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('a corrupt cache entry', () => {
  async function renderAfterCorruption(corruptValue) {
    const context = await renderCachedNotes();
    const { storage } = context.services;
    const key = (await storage.getAllKeys()).find((storedKey) =>
      storedKey.includes('notes'),
    );
    await storage.setItem(key, corruptValue(await storage.getItem(key)));
    await storage.setItem('unrelatedKey', 'kept');
    await renderScreen(context, NotesScreen);
    return context;
  }

  it('is replaced when it cannot be parsed', async () => {
    await renderAfterCorruption((value) => value.slice(0, 20));

    expect(await screen.findByText('Rig check')).toBeVisible();
  });

  it('is cleared by Reload, alone, when it breaks rendering', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const { services } = await renderAfterCorruption((value) =>
      value.replace('"Rig check"', 'null'),
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Reload' }));

    expect(await screen.findByText('Rig check')).toBeVisible();
    expect(await services.storage.getItem('unrelatedKey')).toBe('kept');
  });
});

it('hides a sheet while another screen covers its own', async () => {
  function SheetScreen({ navigation }) {
    return (
      <Sheet title="Options" onClose={jest.fn()}>
        <Button label="Open" onPress={() => navigation.push('Previous')} />
      </Sheet>
    );
  }
  await renderScreen(createTestContext(), SheetScreen);

  await pressButton('Open');

  expect(
    screen.queryByText('Options', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

it('passes the hardware back button to onBack only on Android', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  function StepScreen() {
    const [isSecondStep, setIsSecondStep] = useState(false);
    return (
      <Screen title="Steps" onBack={isSecondStep ? onBack : undefined}>
        <Button label="Next" onPress={() => setIsSecondStep(true)} />
      </Screen>
    );
  }
  await renderScreen(createTestContext(), StepScreen);
  await pressButton('Next');

  // BackHandler calls the latest listener first, and stops at the first that returns true.
  await act(async () =>
    addListener.mock.calls.findLast(([, listener]) => listener()),
  );

  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
