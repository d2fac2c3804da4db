import type { StartupFailure } from '@fivebar/shared-store';
import { useActiveTheme, useThemedStyles } from '@fivebar/shared-theme';
import { EmptyState } from '@fivebar/shared-ui';
import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from './FailureScreen.styles';

type Failure = StartupFailure | 'renderFailed';

const FAILURE_TEXTS: Record<Failure, { title: string; helpText: string }> = {
  openFailed: {
    title: "Couldn't open your scores",
    helpText:
      'Nothing was deleted. Check that your phone has free space, then try again.',
  },
  migrationFailed: {
    title: "Couldn't finish the update",
    helpText:
      'Your scores are as you left them. Check that your phone has free space, then try again.',
  },
  newerSchema: {
    title: 'Fivebar needs an update',
    helpText:
      'Your scores were saved by a newer version, and they are safe. Update Fivebar to open them.',
  },
  renderFailed: {
    title: 'Something went wrong',
    helpText: "This screen couldn't be shown. Your scores are saved.",
  },
};

interface Props {
  failure: Failure;
  onRetry: () => void;
}

/** Shown in place of the navigator, so it sets the safe area and status bar itself. */
export function FailureScreen({ failure, onRetry }: Props) {
  const { isDark } = useActiveTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        illustration="failure"
        {...FAILURE_TEXTS[failure]}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </SafeAreaView>
  );
}
