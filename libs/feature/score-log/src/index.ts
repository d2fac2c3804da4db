export { ScoreLogScreen } from './ui/ScoreLogScreen/ScoreLogScreen';
