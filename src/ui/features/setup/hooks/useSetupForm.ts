import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getScoringRole } from '@domain/app/role';
import type { MatchMode } from '@domain/match/match';
import { prefillRules } from '@domain/match/setup/prefill';
import {
  setupFormSchema,
  type SetupFormResult,
  type SetupFormValues,
} from '@domain/match/setup/setupForm';
import { TEAM_COLOURS } from '@domain/match/team';
import { selectIsControllerPaired } from '@state/link/controller/controllerSlice';
import { matchStartRequested } from '@state/scoring/scoringSlice';
import { selectSettings } from '@state/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useAppNavigation } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { createResolver } from '../createResolver';

interface SetupForm {
  form: UseFormReturn<SetupFormValues, unknown, SetupFormResult>;
  submit(): void;
  /** Set while the user is asked whether to discard their edits. */
  discardPrompt: { confirm(): void; cancel(): void } | null;
}

export function useSetupForm(mode: MatchMode): SetupForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const { defaultSport, clockDirection } = useAppSelector(selectSettings);
  const isPaired = useAppSelector(selectIsControllerPaired);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasStartedRef = useRef(false);

  const form = useForm<SetupFormValues, unknown, SetupFormResult>({
    resolver: createResolver(setupFormSchema),
    defaultValues: {
      teams: {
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
      },
      rules: prefillRules(defaultSport, clockDirection),
    },
  });

  // Only the start of a match resets the stack, here or on Pair.
  usePreventRemove(form.formState.isDirty, ({ data: { action } }) =>
    action.type === 'RESET' ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function startMatch({ teams, rules }: SetupFormResult): void {
    // Validation is asynchronous, so a double tap on Start would otherwise create two matches.
    if (hasStartedRef.current) {
      return;
    }
    const setup = { ...teams, rules, mode };
    if (mode === 'paired' && !isPaired) {
      navigation.navigate('Pair', { purpose: 'startMatch', setup });
    } else {
      hasStartedRef.current = true;
      dispatch(matchStartRequested(setup));
      enterRole(getScoringRole(mode));
    }
  }

  return {
    form,
    submit: () => form.handleSubmit(startMatch)(),
    discardPrompt: blockedAction && {
      confirm: () => navigation.dispatch(blockedAction),
      cancel: () => setBlockedAction(null),
    },
  };
}
