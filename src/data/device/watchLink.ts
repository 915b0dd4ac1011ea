import type { AppContext } from '../context';
import { selectProfile } from '../preferences/preferencesSlice';
import { watchStatusChanged } from './deviceSlice';

/** Reads the watch's status and sends it the current profile. Never rejects. */
export async function refreshWatchLink({
  gateways,
  dispatch,
  getState,
}: AppContext): Promise<void> {
  try {
    dispatch(watchStatusChanged(await gateways.watch.getStatus()));
    const profile = selectProfile(getState());
    await gateways.watch.sendProfile(
      profile && { displayName: profile.displayName, gender: profile.gender },
    );
  } catch {
    // The link fails while no watch is paired. Each status change and foreground repeats this call.
  }
}
