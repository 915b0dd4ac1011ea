import { useState } from 'react';

import { showErrorToast } from '@ui/shared/errorToast';

export interface AsyncAction {
  isBusy: boolean;
  onPress: () => void;
}

/** The props of a button that runs `action` and shows its failure as a toast. */
export function useAsyncAction(action: () => Promise<void>): AsyncAction {
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    onPress: () => {
      setIsBusy(true);
      void action()
        .catch(showErrorToast)
        .finally(() => setIsBusy(false));
    },
  };
}
