import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useGateways } from '@ui/shared/gateways';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Returns the ref to give the card, and the action that shares the card as `fileName`. */
export function useCardSharing(fileName: string): [RefObject<View | null>, AsyncAction] {
  const { share } = useGateways();
  const cardRef = useRef<View>(null);
  const action = useAsyncAction(async () => {
    if (cardRef.current) await share.shareViewImage(cardRef.current, fileName);
  });
  return [cardRef, action];
}
