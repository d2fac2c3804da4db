import type { KeypadMode } from '@fivebar/shared-domain';
import {
  MissingRecordRedirect,
  type ScreenProps,
} from '@fivebar/shared-navigation';
import {
  SegmentedControl,
  SheetContainer,
  type SegmentOption,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import { useKeypad } from '../../hooks/useKeypad';
import { useKeypadLayout } from '../../hooks/useKeypadLayout';
import { ApplyButtons } from '../ApplyButtons/ApplyButtons';
import { KeyGrid } from '../KeyGrid/KeyGrid';
import { KeypadDisplay } from '../KeypadDisplay/KeypadDisplay';
import { QuickValueChips } from '../QuickValueChips/QuickValueChips';
import { styles, TWO_COLUMN_MAX_WIDTH } from './KeypadSheet.styles';

const MODE_OPTIONS: SegmentOption<KeypadMode>[] = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Subtract' },
  { value: 'set', label: 'Set' },
];

export function KeypadSheet({ route }: ScreenProps<'Keypad'>) {
  const { counterId, round } = route.params;
  const { variant, keyHeight, isDisplayCompact } = useKeypadLayout();
  const keypad = useKeypad(counterId, round);
  const { input, dispatch, sequence } = keypad;
  if (!sequence.counter) return <MissingRecordRedirect />;

  const isCompact = variant !== 'regular';
  const display = (
    <KeypadDisplay
      key={sequence.counter.id}
      counter={sequence.counter}
      input={input}
      round={round}
      progressText={
        sequence.index > 0
          ? `${sequence.index + 1} of ${sequence.counterCount}`
          : undefined
      }
      isCompact={isDisplayCompact}
    />
  );
  const modeSwitch = (
    <SegmentedControl
      label="Mode"
      options={MODE_OPTIONS}
      value={input.mode}
      onChange={(mode) => dispatch({ type: 'selectMode', mode })}
      style={isCompact && styles.column}
    />
  );
  const chips = (
    <QuickValueChips
      mode={input.mode}
      isCompact={isCompact}
      onPressValue={keypad.applyQuickValue}
    />
  );
  const keys = (
    <KeyGrid
      keyHeight={keyHeight}
      isCompact={isCompact}
      canToggleSign={input.mode === 'set'}
      onPressKey={dispatch}
    />
  );
  const applyButtons = <ApplyButtons keypad={keypad} />;
  const isTwoColumn = variant === 'twoColumn';

  return (
    <SheetContainer
      title="Change score"
      headerContent={isCompact && modeSwitch}
      footer={!isTwoColumn && applyButtons}
      maxWidth={isTwoColumn ? TWO_COLUMN_MAX_WIDTH : undefined}
    >
      {isTwoColumn ? (
        <View style={styles.columns}>
          <View style={[styles.entryColumn, styles.compactStack]}>
            {display}
            {chips}
            {applyButtons}
          </View>
          <View style={styles.column}>{keys}</View>
        </View>
      ) : (
        <View style={isCompact ? styles.compactStack : styles.stack}>
          {display}
          {!isCompact && modeSwitch}
          {chips}
          {keys}
        </View>
      )}
    </SheetContainer>
  );
}
