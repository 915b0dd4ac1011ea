import { Platform } from 'react-native';

/** Opacity and transform animations run on the UI thread. */
export const useNativeDriver = Platform.select({ native: true, default: false });
