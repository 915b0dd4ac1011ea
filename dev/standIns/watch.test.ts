import { createRecording } from '@test/factories/recording';

import { createSwitches } from './switches';
import { createWatchStandIn } from './watch';

const recording = createRecording();
const fileName = `${recording.id}.json`;

test('queues a match until the phone is reachable', async () => {
  const switches = createSwitches({ isPhoneUnreachable: true });
  const watch = createWatchStandIn(switches);
  watch.deliverRecording(recording);
  expect(await watch.listInboxFiles()).toEqual([]);
  switches.updateState({ isPhoneUnreachable: false });
  expect(await watch.listInboxFiles()).toEqual([fileName]);
});

test.each([
  ['an unacknowledged', false, [fileName]],
  ['no acknowledged', true, []],
])('transfers %s match again', async (_name, isAcknowledged, expectedFileNames) => {
  const watch = createWatchStandIn(createSwitches());
  watch.deliverRecording(recording);
  if (isAcknowledged) await watch.acknowledgeMatch(recording.id);
  await watch.deleteInboxFile(fileName);
  await watch.fetchPendingTransfers();
  expect(await watch.listInboxFiles()).toEqual(expectedFileNames);
});
