import { expect, test } from './support/fixtures';
import { stationGeofence } from './support/punches';

test("an admin sets a unit's work area from their current location", async ({
  backend,
  phone,
  context,
}) => {
  const { admin } = await backend.createOrganization();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: 41.88,
    longitude: -87.63,
    accuracy: 9,
  });
  await phone.launchAs(admin);
  await phone.openAdminTile('setup');
  await phone.tapButton('Work areas');
  await phone.tapButton('Station 1');

  await phone.tapButton('Use my current location');
  await expect(phone.getText('Location found')).toBeVisible();
  await phone.tapButton('Save');

  await expect
    .poll(() => admin.get('/organization'))
    .toMatchObject({ units: [{ geofence: stationGeofence }] });
});
