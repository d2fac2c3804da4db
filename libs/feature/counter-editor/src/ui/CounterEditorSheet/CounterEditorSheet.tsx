import {
  MissingRecordRedirect,
  type ScreenProps,
} from '@fivebar/shared-navigation';
import { useBoard } from '@fivebar/shared-store';
import { ExistingCounterEditor } from '../ExistingCounterEditor/ExistingCounterEditor';
import { NewCounterEditor } from '../NewCounterEditor/NewCounterEditor';

export function CounterEditorSheet({ route }: ScreenProps<'CounterEditor'>) {
  const { counterId } = route.params;
  const counter = useBoard(({ counters }) =>
    counters.find(({ id }) => id === counterId),
  );

  if (counterId === undefined) return <NewCounterEditor />;
  // Also closes the sheet after its own Delete.
  if (!counter) return <MissingRecordRedirect />;
  return <ExistingCounterEditor counter={counter} />;
}
