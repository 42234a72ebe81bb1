import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@data/logError';
import { getScoringRole, type Role } from '@domain/app/role';
import type { Logger } from '@domain/ports/logger';
import { roleChanged, selectRole } from '@state/app/appSlice';
import { selectUnfinishedMatch } from '@state/scoring/scoringSlice';
import type { RootState } from '@state/rootReducer';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The store lives above this boundary, so a match and its link survive a rendering error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    logError(this.props.logger, 'renderScreen', error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function selectMatchRole(state: RootState): Role | null {
  const match = selectUnfinishedMatch(state);
  return selectRole(state) ?? (match && getScoringRole(match.mode));
}

function ErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const matchRole = useAppSelector(selectMatchRole);

  function reopenInRole(role: Role | null): void {
    dispatch(roleChanged(role));
    onRetry();
  }

  return (
    <Screen title="Scorelark">
      <Notice
        isError
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      {matchRole && (
        <Button
          variant="primary"
          label={t('common.backToMatch')}
          onPress={() => reopenInRole(matchRole)}
        />
      )}
      <Button label={t('common.backToHome')} onPress={() => reopenInRole(null)} />
    </Screen>
  );
}
