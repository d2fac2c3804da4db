import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Rendered in place of a screen whose group, counter or result no longer exists. Goes back. */
export function MissingRecordRedirect(): null {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      navigation.goBack();
    }, [navigation]),
  );
  return null;
}
