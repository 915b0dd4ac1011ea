export { OnboardingPermissionsScreen } from './screens/OnboardingPermissionsScreen';
export { OnboardingProfileScreen } from './screens/OnboardingProfileScreen';
export { OnboardingWatchScreen } from './screens/OnboardingWatchScreen';
export { WatchSetupScreen } from './screens/WatchSetupScreen';
