import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resetNavigation } from '@/app/navigation/navigationStore';
import { EmptyState, Screen } from '@/components/ui';

import { useHideSplash } from './useHideSplash';

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  useHideSplash();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}

type ErrorBoundaryState = { hasError: boolean };

/** Replaces a tree that failed to render with a screen that remounts it from stored data. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private restartApp = (): void => {
    resetNavigation();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}
