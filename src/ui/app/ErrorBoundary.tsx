import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveScreen } from '@domain/app/screen';
import { liveScreenChanged, selectLiveScreen } from '@state/app/appSlice';
import { selectUnfinishedMatch } from '@state/scoring/scoringSlice';
import type { RootState } from '@state/rootReducer';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { getScoringScreen } from '@ui/shared/navigation/useOpenMatch';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The store lives above this boundary, so a match and its link survive a rendering error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function selectMatchScreen(state: RootState): LiveScreen | null {
  const match = selectUnfinishedMatch(state);
  return selectLiveScreen(state) ?? (match && getScoringScreen(match.mode));
}

function ErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const matchScreen = useAppSelector(selectMatchScreen);

  function reopenAt(screen: LiveScreen | null): void {
    dispatch(liveScreenChanged(screen));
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
      {matchScreen && (
        <Button
          variant="primary"
          label={t('common.backToMatch')}
          onPress={() => reopenAt(matchScreen)}
        />
      )}
      <Button label={t('common.backToHome')} onPress={() => reopenAt(null)} />
    </Screen>
  );
}
