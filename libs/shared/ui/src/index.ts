export { announceMessage, useAnnouncement } from './hooks/useAnnouncement';
export * from './hooks/useBlockingTask';
export * from './hooks/useCounterColors';
export * from './hooks/useIsShortWindow';
export * from './hooks/useSubmitHandler';
export type { Tone } from './hooks/useToneColor';
export * from './layoutDirection';
export * from './layoutStyles';
export * from './ui/AvatarStack/AvatarStack';
export * from './ui/Chip/Chip';
export * from './ui/ColorSwatchGrid/ColorSwatchGrid';
export * from './ui/ConfirmDialog/ConfirmDialog';
export * from './ui/CounterAvatar/CounterAvatar';
export * from './ui/EmojiDisc/EmojiDisc';
export * from './ui/EmojiVisibilityProvider/EmojiVisibilityProvider';
export * from './ui/EmptyState/EmptyState';
export * from './ui/FeedbackPressable/FeedbackPressable';
export * from './ui/FieldError/FieldError';
export * from './ui/Icon/Icon';
export * from './ui/IconButton/IconButton';
export * from './ui/ListRow/ListRow';
export * from './ui/Logo/Logo';
export * from './ui/Panel/Panel';
export * from './ui/PillButton/PillButton';
export * from './ui/RadioRow/RadioRow';
export * from './ui/RoundsTable/RoundsTable';
export type { RoundsColumn } from './ui/RoundsTable/roundsTableModel';
export * from './ui/RoundsTable/StaticRoundsTable';
export * from './ui/RoundsTable/useRoundsLayout';
export * from './ui/ScoreText/ScoreText';
export * from './ui/ScreenContainer/ScreenContainer';
export * from './ui/ScreenHeader/ScreenHeader';
export * from './ui/SectionLabel/SectionLabel';
export * from './ui/SegmentedControl/SegmentedControl';
export * from './ui/SegmentedHeader/SegmentedHeader';
export * from './ui/SheetContainer/SheetContainer';
export * from './ui/SwipeableRow/SwipeableRow';
export * from './ui/SwitchRow/SwitchRow';
export * from './ui/TextField/TextField';
export * from './ui/ToastOutlet/ToastOutlet';
export * from './ui/Typography/Typography';
export type { RowAction } from './ui/SwipeableRow/ActionTiles';
export {
  ToastProvider,
  useActiveToast,
  type Toast,
} from './ui/ToastProvider/ToastProvider';
