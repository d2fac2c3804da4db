export const ScoreLogScreen = () => null;
