export const GroupBoardScreen = () => null;
export const BoardMenuSheet = () => null;
