import type { WinnerRule } from '@fivebar/shared-domain';
import {
  FieldError,
  SectionLabel,
  SegmentedControl,
  SwitchRow,
  TextField,
  Typography,
  type SegmentOption,
} from '@fivebar/shared-ui';
import { Platform, View } from 'react-native';
import type { GroupFormErrors, GroupFormValues } from '../../groupForm';
import {
  getInitialScoreHelp,
  type GameInProgress,
} from '../../scoringConfigText';
import { styles } from './ScoringConfigFields.styles';

const WINNER_RULE_OPTIONS: SegmentOption<WinnerRule>[] = [
  { value: 'sortOrder', label: 'By sort' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
];

const SCORE_FIELD_PROPS = {
  // The iOS numeric keyboard has no minus key; the Android one has.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  returnKeyType: 'done',
  autoCorrect: false,
  selectTextOnFocus: true,
  isErrorTextHidden: true,
  placement: 'background',
  style: styles.scoreField,
} as const;

interface ScoringConfigFieldsProps {
  values: GroupFormValues;
  errors: GroupFormErrors;
  game: GameInProgress | null;
  onChange: (changes: Partial<GroupFormValues>) => void;
  onScoreFocusChange: (isFocused: boolean) => void;
}

export function ScoringConfigFields({
  values,
  errors,
  game,
  onChange,
  onScoreFocusChange,
}: ScoringConfigFieldsProps) {
  const scoreError = errors.initialScore ?? errors.targetScore;
  const scoreFieldProps = {
    ...SCORE_FIELD_PROPS,
    onFocus: () => onScoreFocusChange(true),
    onBlur: () => onScoreFocusChange(false),
  };

  return (
    <View>
      <View style={styles.fields}>
        <View>
          <View style={styles.scoreRow}>
            <TextField
              {...scoreFieldProps}
              label="Starting score"
              placeholder="0"
              value={values.initialScore}
              error={errors.initialScore}
              onChangeText={(initialScore) => onChange({ initialScore })}
            />
            <TextField
              {...scoreFieldProps}
              label="Target score"
              placeholder="None"
              value={values.targetScore}
              error={errors.targetScore}
              onChangeText={(targetScore) => onChange({ targetScore })}
            />
          </View>
          {scoreError ? (
            <FieldError message={scoreError} />
          ) : (
            <Typography variant="caption" tone="muted" style={styles.helpText}>
              {getInitialScoreHelp(values, game)}
            </Typography>
          )}
        </View>
        <View>
          <SectionLabel aria-hidden>Winner</SectionLabel>
          <SegmentedControl
            label="Winner rule"
            options={WINNER_RULE_OPTIONS}
            value={values.winnerRule}
            onChange={(winnerRule) => onChange({ winnerRule })}
          />
        </View>
      </View>
      <SwitchRow
        label="Track rounds"
        detail="Keep a table of each round's points"
        value={values.tracksRounds}
        onChange={(tracksRounds) => onChange({ tracksRounds })}
      />
    </View>
  );
}
