import type { AppStore } from '@fivebar/shared-store';
import { Component, type PropsWithChildren } from 'react';
import { FailureScreen } from './ui/FailureScreen/FailureScreen';

type Props = PropsWithChildren<{ store: AppStore }>;

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.store.services.logger.logError('Render failed', error);
  }

  // Restarts at the Groups list, because the open group's board may be what failed.
  private readonly restartNavigation = (): void => {
    this.props.store.actions.closeGroup();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? (
      <FailureScreen failure="renderFailed" onRetry={this.restartNavigation} />
    ) : (
      this.props.children
    );
  }
}
