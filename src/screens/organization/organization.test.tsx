import { pressControl, pressButton } from '@test/interactions';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { CatalogFormScreen } from './CatalogFormScreen';
import { OrganizationFormScreen } from './OrganizationFormScreen';
import { OrganizationSetupScreen } from './OrganizationSetupScreen';

async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index++) await pressButton('Next');
}

async function openUnitsStep(sectorName) {
  const context = createTestContext();
  context.server.setHandler(
    'post',
    '/organization/setup',
    () => context.server.organization,
  );
  await renderScreen(context, OrganizationSetupScreen);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Sam Rivera');
  fireEvent.changeText(
    screen.getByLabelText('Organization name'),
    'Cedar Falls',
  );
  await advanceSteps(1);
  await pressControl('radio', sectorName);
  await advanceSteps(1);
  return context;
}

describe('setup', () => {
  it("sends the sector's default values as edited, without blank rows", async () => {
    const { server } = await openUnitsStep('Hospital');
    fireEvent.changeText(screen.getByLabelText('Unit 1'), 'Ward 4');
    await pressButton('Remove ICU');
    await pressButton('Add unit');
    await advanceSteps(4);

    await pressButton('Finish setup');

    await screen.findByText(/is ready/);
    expect(
      server.listRequests('post', '/organization/setup')[0].body,
    ).toMatchObject({
      adminName: 'Sam Rivera',
      settings: { name: 'Cedar Falls', timeZone: 'America/Chicago' },
      units: [{ name: 'Ward 4' }, { name: 'Med-Surg' }],
    });
  });

  it('requires a unit', async () => {
    await openUnitsStep('Dispatch');
    await pressButton('Remove Communications Center');

    await advanceSteps(1);

    expect(screen.getByText('Add at least one to continue.')).toBeVisible();
  });

  it('keeps an edited list when the sector changes', async () => {
    await openUnitsStep('Hospital');
    fireEvent.changeText(screen.getByLabelText('Unit 1'), 'Ward 4');
    await pressButton('Back');

    await pressControl('radio', 'Police');
    await advanceSteps(1);

    expect(screen.getByLabelText('Unit 1')).toHaveDisplayValue('Ward 4');
  });
});

it('resets the credit rules when the organization stops being a public agency', async () => {
  const context = createTestContext();
  const { server } = context;
  Object.assign(server.organization, {
    isPublicAgency: true,
    swapCreditRule: 'first_scheduled',
  });
  server.setHandler('patch', '/organization', () => server.organization);
  await renderScreen(context, OrganizationFormScreen, {
    params: { section: 'swapCredit' },
  });

  await pressControl('switch', /public agency/);
  await pressButton('Save');

  await screen.findByText('Previous screen');
  expect(server.listRequests('patch', '/organization')[0].body).toMatchObject({
    isPublicAgency: false,
    swapCreditRule: 'assignee',
  });
});

it('sends null for a position limit that was emptied', async () => {
  const context = createTestContext();
  const position = Object.assign(context.server.organization.positions[0], {
    minRestHours: 8,
    maxContinuousHours: 36,
  });
  context.server.setHandler('patch', '/positions/{id}', () => position);
  await renderScreen(context, CatalogFormScreen, {
    params: { kind: 'positions', recordId: position.id },
  });

  fireEvent.changeText(
    await screen.findByLabelText('Minimum hours of rest'),
    '',
  );
  await pressButton('Save');

  await screen.findByText('Previous screen');
  expect(
    context.server.listRequests('patch', '/positions/{id}')[0].body,
  ).toEqual({ name: 'Paramedic', minRestHours: null, maxContinuousHours: 36 });
});
