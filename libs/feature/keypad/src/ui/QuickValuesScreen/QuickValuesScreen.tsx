import { MAX_QUICK_VALUE_COUNT } from '@fivebar/shared-domain';
import { useAppState } from '@fivebar/shared-store';
import { EmptyState, ScreenContainer, ScreenHeader } from '@fivebar/shared-ui';
import { QuickValueForm } from '../QuickValueForm/QuickValueForm';
import { QuickValueList } from '../QuickValueList/QuickValueList';

export function QuickValuesScreen() {
  const quickValues = useAppState((state) => state.quickValues);

  return (
    <ScreenContainer isEdgeToEdge>
      <ScreenHeader
        title="Quick values"
        subtitle={`${quickValues.length} of ${MAX_QUICK_VALUE_COUNT}`}
        navigationButton="close"
      />
      <QuickValueForm quickValues={quickValues} />
      {quickValues.length === 0 ? (
        <EmptyState
          illustration="counters"
          title="No quick values yet"
          helpText="Add the amounts you score most. Each becomes a chip on the keypad."
        />
      ) : (
        <QuickValueList quickValues={quickValues} />
      )}
    </ScreenContainer>
  );
}
