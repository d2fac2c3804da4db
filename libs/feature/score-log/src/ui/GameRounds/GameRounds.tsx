import { useCallback } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useQuery } from '@fivebar/shared-store';
import {
  RoundsTable,
  Typography,
  useIsNarrowForText,
  useIsShortWindow,
} from '@fivebar/shared-ui';
import { styles } from './GameRounds.styles';

export function GameRounds() {
  const navigation = useAppNavigation();
  const isShortWindow = useIsShortWindow();
  const isNarrowForText = useIsNarrowForText();
  const counters = useQuery((queries) => queries.getCountersWithRounds());
  const openKeypad = useCallback(
    (counterId: string, round: number) => {
      // A second press before the Keypad covers the table would change its params.
      if (navigation.isFocused())
        navigation.navigate('Keypad', { counterId, round });
    },
    [navigation],
  );

  return (
    <View style={styles.content}>
      <RoundsTable columns={counters} onPressCell={openKeypad} />
      {!isShortWindow && !isNarrowForText && (
        <Typography variant="caption" tone="muted" isCentered>
          Tap a score to change it.
        </Typography>
      )}
    </View>
  );
}
