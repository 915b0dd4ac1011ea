import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRecording } from '@test/factories/recording';
import { getGroupText, renderMatchDetail } from '@test/matchScreens';
import { pressButton } from '@test/renderApp';

async function openTrim() {
  await pressButton(/Trim/);
  await screen.findByRole('button', { name: 'Mark a break' });
}

async function renderTrim(recording = createRecording()) {
  const app = await renderMatchDetail([recording]);
  await openTrim();
  return app;
}

async function saveAndReadDuration(expected: string) {
  await pressButton('Save');
  await screen.findByText(`Football · ${expected}`);
  return getGroupText('Duration');
}

function dragChart(fromX: number, toX: number) {
  const area = screen.getByTestId('trim-chart');
  const createEvent = (x: number) => ({ nativeEvent: { locationX: x, pageX: x, pageY: 0 } });
  fireEvent(area, 'responderGrant', createEvent(fromX));
  const dragResponder = screen.root.find(
    node => String(node.type) === 'View' && node.props.children?.props?.testID === 'trim-chart',
  );
  fireEvent(dragResponder, 'responderGrant');
  fireEvent(dragResponder, 'responderMove', createEvent(toX));
}

test('previews the figures before anything is saved', async () => {
  await renderTrim();

  await pressButton('Start later');

  await waitFor(() => expect(getGroupText('Duration')).toBe('Duration|19|min|−1 min'));
  expect(getGroupText('Sprints')).toBe('Sprints|19|−1');
});

test('saving a later start changes the figures and the start time', async () => {
  await renderTrim();
  await pressButton('5 min', 'radio');
  await pressButton('Start later');

  expect(await saveAndReadDuration('15:05 · 15 min')).toBe('Duration|15|min');
  expect(getGroupText('Sprints')).toBe('Sprints|15');
});

test('a marked break is not counted and becomes half-time', async () => {
  await renderTrim();
  await pressButton('Mark a break');

  expect(await saveAndReadDuration('15:00 · 15 min')).toBe('Duration|15|min');
  expect(await screen.findByRole('radio', { name: '2nd half' })).toBeVisible();
});

test('Reset restores the whole recording', async () => {
  await renderTrim();
  await pressButton('End earlier');
  await saveAndReadDuration('15:00 · 19 min');
  await openTrim();

  await pressButton('Reset');

  expect(await saveAndReadDuration('15:00 · 20 min')).toBe('Duration|20|min');
  expect(screen.queryByText('Trimmed')).toBeNull();
});

test('dragging the start over the end leaves too little to save', async () => {
  await renderTrim();

  dragChart(32, 5000);

  expect(screen.getByText('Keep at least 60 seconds of play.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a drag that starts away from the handles only reads the speed', async () => {
  await renderTrim();

  dragChart(300, 320);

  expect(screen.getByText(/km\/h at \d+:\d\d$/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
});

test('an indoor match is trimmed on its heart rate', async () => {
  await renderTrim(createRecording({ trackPoints: [] }));

  expect(screen.getByLabelText(/^Heart rate through the recording/)).toBeVisible();
});

test('leaving with an unsaved trim asks first, and discarding stores nothing', async () => {
  await renderTrim();
  await pressButton('Start later');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Football · 15:00 · 20 min')).toBeVisible();
});

test('a failed save keeps the draft', async () => {
  const { gateways } = await renderTrim();
  await pressButton('Start later');
  gateways.switches.updateState({ isDiskFull: true });

  await pressButton('Save');

  await screen.findByText(/storage is full/);
  expect(screen.getByLabelText('Start')).toHaveTextContent(/1:00/);
});
