import type { CounterDraft } from '@fivebar/shared-domain';
import { useQuery } from '@fivebar/shared-store';
import { Chip, SectionLabel, useIsEmojiVisible } from '@fivebar/shared-ui';
import { View } from 'react-native';
import { ChipScroller } from '../ChipScroller/ChipScroller';

const MAX_SUGGESTION_COUNT = 20;

interface RecentNamesProps {
  onSelect: (fields: Pick<CounterDraft, 'name' | 'emoji'>) => void;
}

export function RecentNames({ onSelect }: RecentNamesProps) {
  const recentNames = useQuery((queries) => queries.getRecentNames());
  const isEmojiVisible = useIsEmojiVisible();
  if (recentNames.length === 0) return null;

  return (
    <View>
      <SectionLabel>Recent names</SectionLabel>
      <ChipScroller>
        {recentNames.slice(0, MAX_SUGGESTION_COUNT).map(({ name, emoji }) => (
          <Chip
            key={name}
            label={emoji && isEmojiVisible ? `${emoji} ${name}` : name}
            accessibilityLabel={`Use ${name}`}
            onPress={() => onSelect({ name, emoji })}
          />
        ))}
      </ChipScroller>
    </View>
  );
}
