export { RankingsScreen } from './screens/RankingsScreen';
