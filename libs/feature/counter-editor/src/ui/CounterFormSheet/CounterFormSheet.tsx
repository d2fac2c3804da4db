import {
  ColorSwatchGrid,
  SectionLabel,
  SheetContainer,
  useIsShortWindow,
} from '@fivebar/shared-ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CounterForm } from '../../hooks/useCounterForm';
import { useGroupColors } from '../../hooks/useGroupColors';
import { CounterFields } from '../CounterFields/CounterFields';
import { CounterPreview } from '../CounterPreview/CounterPreview';
import { SuggestedEmoji } from '../SuggestedEmoji/SuggestedEmoji';
import { styles } from './CounterFormSheet.styles';

const MIN_HEIGHT_FOR_FULL_PREVIEW = 700;
const MIN_WIDTH_FOR_TWO_COLUMNS = 640;
const SHORT_WINDOW_MAX_WIDTH = 720;

interface CounterFormSheetProps {
  title: string;
  form: CounterForm;
  score: number;
  shouldFocusName?: boolean;
  onSubmit: () => void;
  saveButtons: ReactNode;
  /** Drawn below the name field. */
  nameAccessory?: ReactNode;
  /** Drawn below the colors. */
  children: ReactNode;
}

/**
 * The layout shared by new and existing counters. In small windows the preview, and in short
 * ones also saveButtons, move to the header so that the name field stays above the keyboard.
 */
export function CounterFormSheet({
  title,
  form,
  score,
  shouldFocusName = false,
  onSubmit,
  saveButtons,
  nameAccessory,
  children,
}: CounterFormSheetProps) {
  const isShortWindow = useIsShortWindow();
  const { width, height } = useWindowDimensions();
  const isTwoColumn = isShortWindow && width >= MIN_WIDTH_FOR_TWO_COLUMNS;
  const isCompact = height < MIN_HEIGHT_FOR_FULL_PREVIEW;
  const { palette } = useGroupColors();
  const { draft, savedDraft, updateDraft } = form;

  const colors = palette.includes(savedDraft.colorHex)
    ? palette
    : [...palette, savedDraft.colorHex];
  const preview = (
    <CounterPreview draft={draft} score={score} isCompact={isCompact} />
  );
  const buttonRow = (
    <View style={[styles.buttonRow, isShortWindow && styles.headerButtonRow]}>
      {saveButtons}
    </View>
  );
  const columnStyle = [styles.stack, isTwoColumn && styles.column];

  return (
    <SheetContainer
      title={title}
      hasUnsavedChanges={form.hasUnsavedChanges}
      maxWidth={isShortWindow ? SHORT_WINDOW_MAX_WIDTH : undefined}
      headerContent={
        isCompact && (
          <>
            {preview}
            {isShortWindow && buttonRow}
          </>
        )
      }
      footer={!isShortWindow && buttonRow}
    >
      {!isCompact && preview}
      <View style={isTwoColumn ? styles.columns : styles.stack}>
        <View style={columnStyle}>
          <CounterFields
            form={form}
            shouldFocusName={shouldFocusName}
            onSubmit={onSubmit}
          />
          {nameAccessory}
          <SuggestedEmoji
            selectedEmoji={draft.emoji}
            onSelect={(emoji) => updateDraft({ emoji })}
          />
        </View>
        <View style={columnStyle}>
          <View>
            <SectionLabel aria-hidden>Color</SectionLabel>
            <ColorSwatchGrid
              label="Color"
              colors={colors}
              selectedColors={[draft.colorHex]}
              onPressColor={(colorHex) => updateDraft({ colorHex })}
            />
          </View>
          {children}
        </View>
      </View>
    </SheetContainer>
  );
}
