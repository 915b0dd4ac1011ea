import { useState } from 'react';

import type { PermissionName, PermissionResult } from '@data/gateways/permissions';
import { useGateways } from '@ui/shared/gateways';

type PermissionsModel =
  | { state: 'unasked' | 'asking'; requestAll: () => Promise<void> }
  | {
      state: 'answered';
      results: Record<PermissionName, PermissionResult>;
      /** Null when nothing was denied. */
      openSettings: (() => Promise<void>) | null;
    };

export function usePermissionsModel(): PermissionsModel {
  const { permissions } = useGateways();
  const [isAsking, setIsAsking] = useState(false);
  const [results, setResults] = useState<Record<PermissionName, PermissionResult> | null>(null);

  /** A prompt that fails has granted nothing, and must not block onboarding. */
  function requestPermission(name: PermissionName): Promise<PermissionResult> {
    return permissions.requestPermission(name).catch(() => 'denied');
  }

  async function requestAll(): Promise<void> {
    setIsAsking(true);
    const location = await requestPermission('location');
    const health = await requestPermission('health');
    setResults({ location, health });
  }

  if (results === null) return { state: isAsking ? 'asking' : 'unasked', requestAll };
  const hasDenial = Object.values(results).includes('denied');
  return {
    state: 'answered',
    results,
    openSettings: hasDenial ? () => permissions.openSystemSettings() : null,
  };
}
