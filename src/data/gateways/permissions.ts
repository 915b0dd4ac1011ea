export type PermissionName = 'health' | 'location';

/**
 * `requested`: the system prompt was shown, but the platform does not reveal the answer.
 * `onWatch`: only the watch can grant the permission.
 */
export type PermissionResult = 'granted' | 'denied' | 'requested' | 'onWatch';

export interface PermissionsGateway {
  requestPermission(name: PermissionName): Promise<PermissionResult>;
  openSystemSettings(): Promise<void>;
}
