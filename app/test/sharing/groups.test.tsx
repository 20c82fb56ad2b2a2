import { screen } from '@testing-library/react-native';
import { answerDialog, neighbour, openApp, press } from '../support/app';

test('an admin approves a request, and cannot leave as the last admin', async () => {
  const [ann, ben] = [await neighbour('Ann'), await neighbour('Ben')];
  const { id } = await ann.api('createGroup', { body: { name: 'Elm Street', kind: 'club' } });
  await ben.api('joinGroup', { params: { id }, body: { message: 'I live at number 4' } });
  await openApp({ as: ann, at: `/groups/${id}` });
  await screen.findByText('I live at number 4');
  await press('Approve Ben');
  await screen.findByText('Nobody is waiting');
  expect((await ben.api('getGroup', { params: { id } })).myStatus).toBe('member');

  await press('Members', 'tab');
  await press('Leave group');
  await answerDialog('Leave group');
  expect(await screen.findByText(/You are the last admin/)).toBeOnTheScreen();
});
