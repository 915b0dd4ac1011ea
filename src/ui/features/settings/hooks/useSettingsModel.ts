import { selectWatchStatus } from '@data/device/deviceSlice';
import type { WatchStatus } from '@data/gateways/watch';
import { useAppSelector } from '@data/hooks';
import { useUpdateSettingsMutation } from '@data/preferences/preferencesApi';
import { selectSettings, type Settings } from '@data/preferences/preferencesSlice';
import { showErrorToast } from '@ui/shared/errorToast';

interface SettingsModel {
  settings: Settings;
  watchStatus: WatchStatus | null;
  changeSettings: (changes: Partial<Settings>) => void;
}

export function useSettingsModel(): SettingsModel {
  const [updateSettings] = useUpdateSettingsMutation();
  return {
    settings: useAppSelector(selectSettings),
    watchStatus: useAppSelector(selectWatchStatus),
    changeSettings: changes => void updateSettings(changes).unwrap().catch(showErrorToast),
  };
}
