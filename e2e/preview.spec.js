import { createBrowserUser, test } from './browserUser';

test('a second tab waits, then takes over with all that the first saved', async ({
  user,
  context,
}) => {
  const second = createBrowserUser(await context.newPage());
  await second.page.goto('/');
  await second.see('Already open in another tab');
  await second.seeList('add-contact');

  await user.page.bringToFront();
  await user.add('Host', '5550100');
  await user.phone.set({ canCall: false });
  await user.page.close();

  await second.seeRows('Host');
  await second.seeNo('Already open in another tab');
  await second.add('Guide', '5550101', '1w');
  await second.restart();
  await second.seeRows('Host', 'Guide');
  await second.press('Call Host');
  await second.see('Calling not available on this device');
});

test('window.phone can be called as soon as the page has loaded', async ({
  user,
}) => {
  await user.add('Host', '5550100');
  await user.page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => {
      window.early = window.phone.stored();
    }),
  );
  await user.restart();
  user
    .expect(await user.page.evaluate(() => window.early))
    .toMatchObject({ contacts: [{ name: 'Host' }] });
});
