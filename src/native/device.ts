// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { Appearance, AppState } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { v4 as createUuid } from 'uuid';

import type { DeviceGateway } from '@data/gateways';

export const device: DeviceGateway = {
  appVersion: getVersion(),
  buildNumber: getBuildNumber(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  createUuid: () => createUuid(),
  overrideColorScheme: scheme => Appearance.setColorScheme(scheme ?? 'unspecified'),
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` for system prompts and the app switcher, with the app still visible.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
