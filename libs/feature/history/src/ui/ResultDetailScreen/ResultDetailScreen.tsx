import {
  MissingRecordRedirect,
  type ScreenProps,
} from '@fivebar/shared-navigation';
import { useQuery } from '@fivebar/shared-store';
import { ResultDetail } from '../ResultDetail/ResultDetail';

export function ResultDetailScreen({ route }: ScreenProps<'ResultDetail'>) {
  const { result, group } = useQuery((queries) => {
    const storedResult = queries.getResult(route.params.resultId);
    return {
      result: storedResult,
      group: storedResult && queries.getGroup(storedResult.groupId),
    };
  });

  if (!result || !group) return <MissingRecordRedirect />;
  return <ResultDetail result={result} groupName={group.name} />;
}
