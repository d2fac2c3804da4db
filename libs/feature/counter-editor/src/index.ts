export const CounterEditorSheet = () => null;
export const CounterListEditorSheet = () => null;
