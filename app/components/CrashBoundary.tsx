import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { logFor } from '../utils/log';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const log = logFor('crash');

export class CrashBoundary extends Component<PropsWithChildren<{ onRetry?: () => void }>, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    log.error(error.stack ?? error.message);
  }

  private readonly retry = (): void => {
    this.props.onRetry?.();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="error-outline"
          title={t('errors.crashTitle')}
          hint={t('errors.crashHint')}
          action={{ label: t('retry'), onPress: this.retry }}
        />
      </Screen>
    );
  }
}
