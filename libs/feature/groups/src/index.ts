export { GroupEditorSheet } from './ui/GroupEditorSheet/GroupEditorSheet';
export { GroupListScreen } from './ui/GroupListScreen/GroupListScreen';
export { GroupMenuSheet } from './ui/GroupMenuSheet/GroupMenuSheet';
