import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getScoringRole } from '@domain/app/role';
import { parseDraft } from '@domain/match/setup/rulesDraft';
import type { TeamsFormResult } from '@domain/match/setup/setupForm';
import { TEAM_COLOURS } from '@domain/match/team';
import { selectIsControllerPaired } from '@state/link/controller/controllerSlice';
import { matchStartRequested } from '@state/scoring/scoringSlice';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useAppNavigation, type RouteParams } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { useSetupRules, type SetupRules } from './useSetupRules';
import { useTeamsForm, type TeamsForm } from './useTeamsForm';

interface SetupForm {
  teamsForm: TeamsForm;
  setupRules: SetupRules;
  submitCount: number;
  submit(): void;
  /** Set while the user is asked whether to discard their edits. */
  discardPrompt: { confirm(): void; cancel(): void } | null;
}

export function useSetupForm({ mode, previousMatchId }: RouteParams['Setup']): SetupForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const isPaired = useAppSelector(selectIsControllerPaired);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const setupRules = useSetupRules(previousMatchId);
  const teamsForm = useTeamsForm({
    first: {
      name: t('setup.defaultNames.first'),
      side: 'home',
      colour: TEAM_COLOURS.blue,
      photoUri: null,
    },
    second: {
      name: t('setup.defaultNames.second'),
      side: 'away',
      colour: TEAM_COLOURS.orange,
      photoUri: null,
    },
  });
  const { isDirty, submitCount } = teamsForm.formState;

  // Only the start of a match resets the stack, here or on Pair.
  usePreventRemove(isDirty || setupRules.isDirty, ({ data: { action } }) =>
    action.type === 'RESET' ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function startMatch(teams: TeamsFormResult): void {
    const rules = parseDraft(setupRules.draft);
    if (rules === null) {
      return;
    }
    const setup = { ...teams, rules, mode };
    if (mode === 'paired' && !isPaired) {
      navigation.navigate('Pair', { purpose: 'startMatch', setup });
    } else {
      dispatch(matchStartRequested(setup));
      enterRole(getScoringRole(mode));
    }
  }

  return {
    teamsForm,
    setupRules,
    submitCount,
    submit: () => teamsForm.handleSubmit(startMatch)(),
    discardPrompt: blockedAction && {
      confirm: () => navigation.dispatch(blockedAction),
      cancel: () => setBlockedAction(null),
    },
  };
}
