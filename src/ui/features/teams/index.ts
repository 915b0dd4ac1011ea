export { SignInPrompt } from './components/SignInPrompt';
export { TeamScreen } from './screens/TeamScreen';
