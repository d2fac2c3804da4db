export const HistoryScreen = () => null;
export const ResultDetailScreen = () => null;
