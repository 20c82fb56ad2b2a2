import { ask, thread } from '../server/test/support/chat';
import { moderatorOf, queueOf } from '../server/test/trust/support';
import { expect, expectAccessible, kmAway, test, TOWN_CENTRE } from './support';
import { button, shown } from './support/posting';

const CLOSED = 'This chat is closed to new messages.';

async function chatting(town) {
  const [ada, ben] = [await town.signUp({ name: 'Ada' }), await town.signUp({ name: 'Ben' })];
  const id = await ask(ben, (await ada.post()).id, { text: 'Pay me first' });
  const pins = async () => (await thread(ben, id)).flatMap(message => message.pin ?? []);
  return { ada, ben, path: `/chats/${id}`, pins };
}

async function chooseMeetingPoint(page) {
  await button(page, 'Share the exact spot').click();
  await page.getByRole('radio', { name: 'Choose a meeting point' }).click();
}

test('a meeting point tapped on the map is sent in place of the home', async ({
  town,
  openApp,
}) => {
  const { ada, ben, path, pins } = await chatting(town);
  const [giver, asker] = [await openApp(ada, path), await openApp(ben, path)];
  await chooseMeetingPoint(giver);
  await button(giver, 'Send to Ben').click();
  await expect(giver.getByRole('alert')).toHaveText('Put the pin on the map first');
  await expectAccessible(giver);
  expect(await pins()).toEqual([]);

  await giver.getByLabel('Map for placing the pin').click({ position: { x: 20, y: 130 } });
  await expect(shown(giver, 'Pin set. Tap again to move it.')).toBeVisible();
  await button(giver, 'Send to Ben').click();
  await expect(button(asker, 'Directions')).toBeVisible();
  const [pin, ...others] = await pins();
  expect(others).toEqual([]);
  expect(pin.lat).toBeCloseTo(TOWN_CENTRE.lat, 1);
  expect(pin.lng).toBeCloseTo(TOWN_CENTRE.lng, 1);
  expect(pin.lng).toBeLessThan(TOWN_CENTRE.lng - 0.001);
});

test('the device’s location is a meeting point only once it is sent', async ({ town, openApp }) => {
  const { ada, path, pins } = await chatting(town);
  const { lat, lng } = kmAway(2);
  const page = await openApp(ada, path, {
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  });
  for (const lastTap of ['Close', 'Send to Ben']) {
    expect(await pins()).toEqual([]);
    await chooseMeetingPoint(page);
    await button(page, 'Use my location').click();
    await expect(shown(page, /^Pin set at your location/)).toBeVisible();
    await button(page.getByRole('dialog'), lastTap).click();
  }
  await expect.poll(pins).toEqual([{ lat, lng }]);
});

test('reporting from the chat menu reaches the moderators and leaves the chat open', async ({
  town,
  openApp,
}) => {
  const { ada, ben, path } = await chatting(town);
  const page = await openApp(ada, path);
  await button(page, 'More options').click();
  await expectAccessible(page);
  await button(page, 'Report a message').click();
  await expect(shown(page, 'Choose the message that you want to report.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Report this message').click();
  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await page.getByLabel('Tell us more (optional)').fill('He asks for money');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Thank you. Your report was sent.')).toBeVisible();
  await button(page, 'Done').click();

  await expect(button(page, 'Report this message')).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEditable();
  expect(await queueOf(await moderatorOf(town))).toMatchObject([
    {
      targetType: 'message',
      reason: 'unsafe',
      text: 'He asks for money',
      subject: { id: ben.id },
      snapshot: { text: 'Pay me first' },
    },
  ]);
});

test('blocking from the chat menu asks first, then closes the chat on both sides', async ({
  town,
  openApp,
}) => {
  const { ada, ben, path } = await chatting(town);
  const [adas, bens] = [await openApp(ada, path), await openApp(ben, path)];
  await button(adas, 'More options').click();
  await button(adas, 'Block Ben').click();
  await expectAccessible(adas);
  await button(adas, 'Cancel').click();
  expect((await ada.call('blockedUsers')).items).toEqual([]);

  await button(adas, 'More options').click();
  await button(adas, 'Block Ben').click();
  await button(adas, 'Block').click();
  for (const page of [adas, bens]) {
    await expect(shown(page, CLOSED)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveCount(0);
    await expect(page.getByRole('log').getByText('Pay me first')).toBeVisible();
  }

  await adas.goto('/settings/blocked');
  await button(adas, 'Unblock Ben').click();
  await expect(shown(adas, 'Ben is no longer blocked')).toBeVisible();
  await adas.goto(path);
  await expect(adas.getByRole('textbox', { name: 'Message' })).toBeEditable();
});
