import type { SortMode } from '@fivebar/shared-domain';
import { useActions, useBoard } from '@fivebar/shared-store';
import { Chip, type IconName } from '@fivebar/shared-ui';

interface SortOption {
  label: string;
  icon: IconName;
  nextMode: SortMode;
}

const SORT_OPTIONS: Record<SortMode, SortOption> = {
  manual: { label: 'Manual', icon: 'swap-vertical', nextMode: 'desc' },
  desc: { label: 'High to low', icon: 'sort-variant', nextMode: 'asc' },
  asc: {
    label: 'Low to high',
    icon: 'sort-reverse-variant',
    nextMode: 'manual',
  },
};

export function SortChip() {
  const { setSortMode } = useActions();
  const sortMode = useBoard(({ group }) => group.sortMode);
  const { label, icon, nextMode } = SORT_OPTIONS[sortMode];
  return (
    <Chip
      size="small"
      icon={icon}
      label={label}
      accessibilityLabel={`Sort: ${label.toLowerCase()}`}
      onPress={() => setSortMode(nextMode)}
    />
  );
}
