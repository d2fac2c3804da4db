import {
  MAX_GROUP_NAME_LENGTH,
  type GroupDraft,
  type SortMode,
} from '@fivebar/shared-domain';
import {
  Icon,
  ListRow,
  Panel,
  PillButton,
  SectionLabel,
  SegmentedControl,
  SheetContainer,
  TextField,
  Typography,
  useIsShortWindow,
  useSubmitHandler,
  type SegmentOption,
  type TextFieldRef,
} from '@fivebar/shared-ui';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { GroupFormErrors } from '../../groupForm';
import { styles } from './GroupForm.styles';
import { useGroupForm } from '../../hooks/useGroupForm';
import { useSectionScroll } from '../../hooks/useSectionScroll';
import {
  getScoringConfigSummary,
  type GameInProgress,
} from '../../scoringConfigText';
import { ScoringConfigFields } from '../ScoringConfigFields/ScoringConfigFields';

const SORT_MODE_OPTIONS: SegmentOption<SortMode>[] = [
  { value: 'manual', label: 'Manual' },
  { value: 'desc', label: 'High to low' },
  { value: 'asc', label: 'Low to high' },
];

interface GroupFormProps {
  title: string;
  initialDraft: GroupDraft;
  /** Null for a new group. */
  game: GameInProgress | null;
  hasAutoFocus: boolean;
  onSubmit: (draft: GroupDraft) => void;
}

export function GroupForm({
  title,
  initialDraft,
  game,
  hasAutoFocus,
  onSubmit,
}: GroupFormProps) {
  const isShortWindow = useIsShortWindow();
  const nameFieldRef = useRef<TextFieldRef>(null);
  const [isScoringConfigExpanded, setIsScoringConfigExpanded] = useState(false);
  const [isScoreFocused, setIsScoreFocused] = useState(false);
  const { scrollViewRef, measureSection, scrollToSection } =
    useSectionScroll(isScoreFocused);
  const form = useGroupForm(initialDraft, onSubmit, revealErrors);
  const { values, errors, updateValues } = form;
  const submitForm = useSubmitHandler(form.submitForm);

  function revealErrors({
    name,
    initialScore,
    targetScore,
  }: GroupFormErrors): void {
    if (initialScore || targetScore) setIsScoringConfigExpanded(true);
    if (name) {
      nameFieldRef.current?.focus();
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else {
      scrollToSection();
    }
  }

  function toggleScoringConfig(): void {
    Keyboard.dismiss();
    setIsScoreFocused(false);
    if (!isScoringConfigExpanded) scrollToSection();
    setIsScoringConfigExpanded(!isScoringConfigExpanded);
  }

  // In a short window Save joins the title, which leaves room for a field above the keyboard.
  const shortHeader = (
    <>
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      <PillButton
        label="Save"
        onPress={submitForm}
        style={styles.headerButton}
      />
    </>
  );

  return (
    <SheetContainer
      title={title}
      bodyRef={scrollViewRef}
      hasUnsavedChanges={form.hasUnsavedChanges}
      headerContent={isShortWindow && shortHeader}
      footer={
        !isShortWindow && <PillButton label="Save" onPress={submitForm} />
      }
    >
      <TextField
        ref={nameFieldRef}
        label="Name"
        accessibilityLabel="Group name"
        placeholder="Rummy, pub quiz, laps…"
        value={values.name}
        lengthLimit={MAX_GROUP_NAME_LENGTH}
        error={errors.name}
        autoFocus={hasAutoFocus}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(name) => updateValues({ name })}
        onSubmitEditing={submitForm}
      />
      <View>
        <SectionLabel aria-hidden>Sort counters</SectionLabel>
        <SegmentedControl
          label="Sort mode"
          options={SORT_MODE_OPTIONS}
          value={values.sortMode}
          onChange={(sortMode) => updateValues({ sortMode })}
        />
      </View>
      <Panel placement="surface" onLayout={measureSection}>
        <ListRow
          label="Game rules"
          detail={getScoringConfigSummary(values)}
          isExpanded={isScoringConfigExpanded}
          trailing={
            <Icon
              name={isScoringConfigExpanded ? 'chevron-up' : 'chevron-down'}
              tone="muted"
            />
          }
          onPress={toggleScoringConfig}
        />
        {isScoringConfigExpanded && (
          <ScoringConfigFields
            values={values}
            errors={errors}
            game={game}
            onChange={updateValues}
            onScoreFocusChange={setIsScoreFocused}
          />
        )}
      </Panel>
    </SheetContainer>
  );
}
