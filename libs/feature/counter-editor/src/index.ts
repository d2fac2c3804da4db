export { CounterEditorSheet } from './ui/CounterEditorSheet/CounterEditorSheet';
export { CounterListEditorSheet } from './ui/CounterListEditorSheet/CounterListEditorSheet';
