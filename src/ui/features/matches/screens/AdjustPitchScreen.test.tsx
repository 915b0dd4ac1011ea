import { fireEvent, screen } from '@testing-library/react-native';

import { createRecordingOn, openMatch, renderMatchDetail } from '@test/matchScreens';
import { deliverRecording, pressButton } from '@test/renderApp';

async function openEditor() {
  await pressButton('Adjust pitch');
  await screen.findByTestId('pitch-canvas');
}

async function renderEditor() {
  const app = await renderMatchDetail([createRecordingOn(3)]);
  await openEditor();
  return app;
}

function readSize(): number[] {
  const label: string = screen.getByLabelText(/^A pitch of/).props['aria-label'];
  return label.match(/\d+/g)!.map(Number);
}

test('a saved pitch is no longer approximate and opens as it was saved', async () => {
  await renderEditor();
  const [length, width] = readSize();
  await pressButton('Longer');
  await pressButton('Narrower');

  await pressButton('Save');

  await screen.findByText('Your pitch');
  await openEditor();
  expect(readSize()).toEqual([length + 1, width - 1]);
});

test('a later match at the venue reuses the adjustment', async () => {
  const { gateways } = await renderEditor();
  await pressButton('Longer');
  const adjustedSize = readSize();
  await pressButton('Save');
  await screen.findByText('Your pitch');
  await pressButton('Back');

  await deliverRecording(gateways, createRecordingOn(10));
  await openMatch(/^Sat 10 Oct/);

  expect(screen.getByText('Your venue’s pitch')).toBeVisible();
  await openEditor();
  expect(readSize()).toEqual(adjustedSize);
});

test('saving after Reset makes the pitch approximate again', async () => {
  await renderEditor();
  await pressButton('Move left');
  await pressButton('Save');
  await screen.findByText('Your pitch');
  await openEditor();

  await pressButton('Reset');
  await pressButton('Save');

  expect(await screen.findByText('Approximate pitch')).toBeVisible();
});

test('pinching scales the pitch', async () => {
  await renderEditor();
  const [length] = readSize();
  const createEvent = (spread: number) => ({
    nativeEvent: { touches: [-spread, spread].map(x => ({ pageX: 200 + x, pageY: 200 })) },
  });

  fireEvent(screen.getByTestId('pitch-canvas'), 'responderStart', createEvent(40));
  fireEvent(screen.getByTestId('pitch-canvas'), 'responderMove', createEvent(60));

  expect(readSize()[0]).toBe(Math.round(length * 1.5));
});

test('leaving with an unsaved adjustment asks first', async () => {
  await renderEditor();
  await pressButton('Turn clockwise');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
