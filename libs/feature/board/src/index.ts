export { BoardMenuSheet } from './ui/BoardMenuSheet/BoardMenuSheet';
export { GroupBoardScreen } from './ui/GroupBoardScreen/GroupBoardScreen';
