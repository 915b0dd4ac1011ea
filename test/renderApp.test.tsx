import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakeApi';

import { createRecording } from './factories/recording';
import { createFakeClock } from './fakes/clock';
import { deliverRecording, renderApp } from './renderApp';

test('starts at onboarding without a profile', async () => {
  await renderApp({ profile: null });
  expect(await screen.findByText('Who’s playing?')).toBeOnTheScreen();
});

test('lists a recording that is delivered while the app runs', async () => {
  const { gateways } = await renderApp();
  await screen.findByText('Start a session from your watch');
  await deliverRecording(gateways, createRecording());
  expect(await screen.findByRole('button', { name: /Energy score \d+/ })).toBeOnTheScreen();
});

test('backs up the initial recordings of a signed-in player', async () => {
  const clock = createFakeClock();
  const backend = createFakeApi({ clock });
  await renderApp({ backend, clock, email: 'alex@example.com', recordings: [createRecording()] });
  expect(await screen.findByRole('button', { name: /Backed up/ })).toBeOnTheScreen();
});
