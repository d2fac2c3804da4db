import { ListRow, type ListRowProps } from '../ListRow/ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'label' | 'detail' | 'trailing' | 'isDisabled' | 'style'
> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      isChecked={isSelected}
      onPress={onSelect}
    />
  );
}
