import type { PermissionName, PermissionsGateway } from '@data/gateways/permissions';

import type { Switches } from './switches';

export interface PermissionsStandIn extends PermissionsGateway {
  /** Each request, and `settings` for each call of `openSystemSettings`. */
  readonly calls: (PermissionName | 'settings')[];
}

export function createPermissionsStandIn(switches: Switches): PermissionsStandIn {
  const calls: PermissionsStandIn['calls'] = [];
  return {
    calls,
    async requestPermission(name) {
      calls.push(name);
      const { isHealthDenied, isLocationDenied } = switches.getState();
      return (name === 'health' ? isHealthDenied : isLocationDenied) ? 'denied' : 'granted';
    },
    openSystemSettings: async () => void calls.push('settings'),
  };
}
