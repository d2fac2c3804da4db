export { HistoryScreen } from './ui/HistoryScreen/HistoryScreen';
export { ResultDetailScreen } from './ui/ResultDetailScreen/ResultDetailScreen';
