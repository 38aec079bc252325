import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resetNavigation } from '@/app/navigation/navigationStore';
import { EmptyState, Screen } from '@/components/ui';

import { useHideSplash } from './useHideSplash';

type RecoveryScreenProps = { onRestart: () => void; onRetry?: () => void };

function RecoveryScreen({ onRestart, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const restartAction = { label: t('recovery.restart'), onPress: onRestart };
  useHideSplash();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={onRetry ? { label: t('actions.retry'), onPress: onRetry } : restartAction}
        secondaryAction={onRetry && restartAction}
      />
    </Screen>
  );
}

type ErrorBoundaryProps = PropsWithChildren<{
  /** Offers to remount the children only, which keeps the parent's unsaved state. */
  canRetry?: boolean;
}>;

type ErrorBoundaryState = { hasError: boolean };

/** Replaces a tree that failed to render with a screen that remounts it from stored data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private clearError = (): void => this.setState({ hasError: false });

  private restartApp = (): void => {
    resetNavigation();
    this.clearError();
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen
        onRestart={this.restartApp}
        onRetry={this.props.canRetry ? this.clearError : undefined}
      />
    ) : (
      this.props.children
    );
  }
}
