import type { ComponentProps } from 'react';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { ScreenHeader } from '../ScreenHeader/ScreenHeader';
import {
  SegmentedControl,
  type SegmentOption,
} from '../SegmentedControl/SegmentedControl';
import { styles } from './SegmentedHeader.styles';

interface SegmentedHeaderProps<Value> extends Omit<
  ComponentProps<typeof ScreenHeader>,
  'accessory'
> {
  /** With a single option, no segments are shown. */
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A ScreenHeader with segments that select the screen's view. A short window gets one row. */
export function SegmentedHeader<Value>({
  options,
  value,
  onChange,
  subtitle,
  ...headerProps
}: SegmentedHeaderProps<Value>) {
  const isShortWindow = useIsShortWindow();
  const control = options.length > 1 && (
    <SegmentedControl
      label="View"
      options={options}
      value={value}
      onChange={onChange}
      style={isShortWindow ? styles.inlineControl : styles.control}
    />
  );
  const inlineControl = isShortWindow && control;

  return (
    <>
      <ScreenHeader
        {...headerProps}
        subtitle={inlineControl ? undefined : subtitle}
        accessory={inlineControl}
      />
      {!isShortWindow && control}
    </>
  );
}
