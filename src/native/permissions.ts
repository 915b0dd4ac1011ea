import { Linking, Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { z } from 'zod';

import type { PermissionResult, PermissionsGateway } from '@data/gateways/permissions';

import NativeWatchLink from './specs/NativeWatchLink';

const healthResultSchema = z.enum(['requested', 'denied', 'onWatch']);

async function requestLocationPermission(): Promise<PermissionResult> {
  // An iPhone shares its location authorization with the watch app. Wear OS grants its own.
  if (Platform.OS !== 'ios') {
    return 'onWatch';
  }
  const status = await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}

export const permissions: PermissionsGateway = {
  requestPermission: async name =>
    name === 'location'
      ? requestLocationPermission()
      : healthResultSchema.parse(await NativeWatchLink.requestHealthPermission()),
  openSystemSettings: () => Linking.openSettings(),
};
