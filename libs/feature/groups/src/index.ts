export const GroupListScreen = () => null;
export const GroupEditorSheet = () => null;
export const GroupMenuSheet = () => null;
