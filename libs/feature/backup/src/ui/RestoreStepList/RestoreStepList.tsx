import {
  formatCount,
  formatNumber,
  type RestoreOutcome,
  type RestoreStep,
} from '@fivebar/shared-domain';
import {
  AvatarStack,
  ListRow,
  Panel,
  SectionLabel,
  Typography,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import { styles } from './RestoreStepList.styles';

// The sheet's body is not virtualized.
const MAX_LISTED_GROUP_COUNT = 20;

const HEADINGS: Record<RestoreOutcome, string> = {
  added: 'Will be added',
  copied: 'Will be added as a copy',
  skipped: 'Already here, skipped',
};

interface RestoreStepListProps {
  steps: readonly RestoreStep[];
  outcome: RestoreOutcome;
}

/** Lists the groups of the steps that have outcome. Renders nothing if there are none. */
export function RestoreStepList({ steps, outcome }: RestoreStepListProps) {
  const groups = steps
    .filter((step) => step.outcome === outcome)
    .map(({ group }) => group)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  if (groups.length === 0) return null;
  const unlistedCount = groups.length - MAX_LISTED_GROUP_COUNT;

  return (
    <View style={styles.section}>
      <SectionLabel>{`${HEADINGS[outcome]} · ${formatNumber(groups.length)}`}</SectionLabel>
      <Panel placement="surface">
        {groups
          .slice(0, MAX_LISTED_GROUP_COUNT)
          .map(({ id, name, counters, results }) => (
            <ListRow
              key={id}
              label={name}
              detail={`${formatCount(counters.length, 'counter')} · ${formatCount(results.length, 'result')}`}
              tone={outcome === 'skipped' ? 'muted' : 'default'}
              trailing={<AvatarStack counters={counters} maxVisibleCount={2} />}
            />
          ))}
        {unlistedCount > 0 && (
          <ListRow
            label={`and ${formatCount(unlistedCount, 'more group')}`}
            tone="muted"
          />
        )}
      </Panel>
      {outcome === 'copied' && (
        <Typography variant="caption" tone="muted" style={styles.footnote}>
          The version here differs, so you keep both.
        </Typography>
      )}
    </View>
  );
}
