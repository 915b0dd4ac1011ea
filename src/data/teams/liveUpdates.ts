import { isAnyOf } from '@reduxjs/toolkit';

import { parseResponse } from '../api/responseSchemas';
import { sendSessionRequest } from '../api/sendSessionRequest';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
  selectIsOnline,
} from '../device/deviceSlice';
import { addAppListener, getAppContext, type AppStore } from '../store';
import { remoteMatchesChanged } from '../sync/syncSlice';
import { createLiveConnection, type LiveMessage } from './liveConnection';
import { liveTicketSchema } from './responseSchemas';
import { getChangedTags, invalidateAllTopics, teamsApi } from './teamsApi';
import { noticeReceived, teamAccessLost } from './teamsSlice';

function applyMessage(store: AppStore, message: LiveMessage): void {
  switch (message.type) {
    case 'ready':
      // Events from before this connection are not replayed.
      store.dispatch(invalidateAllTopics());
      break;
    case 'teamChanged':
      store.dispatch(teamsApi.util.invalidateTags(getChangedTags(message.teamId, message.topics)));
      break;
    case 'teamRemoved':
      store.dispatch(teamAccessLost(message.teamId));
      store.dispatch(invalidateAllTopics());
      break;
    case 'matchesChanged':
      store.dispatch(remoteMatchesChanged({ revision: message.revision }));
      break;
    case 'notice':
      store.dispatch(noticeReceived(message.notice));
      break;
    case 'heartbeat':
      break;
  }
}

/** Applies the server's events to the store until the returned function is called. */
export function startLiveUpdates(store: AppStore, token: string): () => void {
  const context = getAppContext(store);
  const refetch = (): void => void store.dispatch(invalidateAllTopics());
  const connection = createLiveConnection({
    network: context.gateways.network,
    async fetchTicket() {
      const request = { method: 'POST', url: '/live/ticket' };
      return parseResponse(liveTicketSchema, await sendSessionRequest(context, request, { token }))
        .ticket;
    },
    onMessage: message => applyMessage(store, message),
    // If the server is down the refetch marks the data offline, and a 401 ends the session.
    onInterrupted: refetch,
  });

  // The socket stays open in the background for as long as the system lets the app run. After a
  // suspension it can be dead without having reported it, so the foreground always replaces it.
  const unsubscribe = store.dispatch(
    addAppListener({
      matcher: isAnyOf(connectivityChanged, foregroundChanged),
      effect(action) {
        if (!selectIsOnline(store.getState())) {
          connection.close();
        } else if (connectivityChanged.match(action) || selectIsForeground(store.getState())) {
          connection.reconnect();
          refetch();
        }
      },
    }),
  );

  if (selectIsOnline(store.getState())) connection.reconnect();
  return () => {
    unsubscribe();
    connection.close();
  };
}
