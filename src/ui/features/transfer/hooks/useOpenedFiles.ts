import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useGateways } from '@ui/shared/gateways';

import { useImportBatch } from './useImportBatch';

/**
 * Shows the Import screen for files from "Open with". Call it once, in a screen that stays mounted
 * after onboarding. The gateway holds a file until then.
 */
export function useOpenedFiles(): void {
  const { files } = useGateways();
  const navigation = useNavigation();
  const batch = useImportBatch();
  useEffect(
    () =>
      files.onFilesOpened(openedFiles => {
        batch.addFiles(openedFiles);
        navigation.navigate('Import', undefined, { pop: true });
      }),
    [files, navigation, batch],
  );
}
