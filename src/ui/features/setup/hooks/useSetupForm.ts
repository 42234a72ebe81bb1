import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
import { resetStack, useAppNavigation } from '@ui/shared/navigation/routes';
import { getScoringScreen } from '@ui/shared/navigation/useOpenMatch';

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

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) =>
    hasStartedRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function startMatch({ teams, rules }: SetupFormResult): void {
    // Validation is asynchronous, so a double tap on Start would otherwise create two matches.
    if (hasStartedRef.current) {
      return;
    }
    hasStartedRef.current = true;
    dispatch(matchStartRequested({ ...teams, rules, mode }));
    if (mode === 'paired' && !isPaired) {
      resetStack(navigation, 'Home', 'Pair');
    } else {
      resetStack(navigation, getScoringScreen(mode));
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
