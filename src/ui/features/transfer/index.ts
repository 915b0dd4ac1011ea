export { useOpenedFiles } from './hooks/useOpenedFiles';
export { ArchiveScreen } from './screens/ArchiveScreen';
export { ImportScreen } from './screens/ImportScreen';
export { ShareMatchScreen } from './screens/ShareMatchScreen';
export { ShareScoreboardScreen } from './screens/ShareScoreboardScreen';
