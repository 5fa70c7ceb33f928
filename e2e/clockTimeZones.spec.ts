import { expect, test } from './support/fixtures';
import { createPunch, createScheduledWorker } from './support/punches';

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a reported clock-out and the timecard use the organization's zone", async ({
      backend,
      phone,
    }) => {
      await phone.setClock('01-16 23:30');
      const { dana } = await createScheduledWorker(
        backend,
        '01-16 02:00',
        '01-16 19:00',
      );
      await createPunch(dana, 'in', '01-16 02:00');
      await phone.launchAs(dana);
      await phone.tapTab('Clock');

      await phone.tapButton('I left earlier');
      await phone.pickTime('Clock-out time', '19:05');
      await phone.tapButton('Save time');
      await phone.tapButton('Timecard Jan 3 – 16');

      await expect(phone.getControl('button', 'Sat, Jan 16')).toContainText(
        /Reported.*02:00.*19:05.*17h 5m/,
      );
    });
  });
}
