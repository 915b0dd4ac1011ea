export { AccountSection } from './components/AccountSection';
export { BackupStatus } from './components/BackupStatus';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { SignInScreen } from './screens/SignInScreen';
