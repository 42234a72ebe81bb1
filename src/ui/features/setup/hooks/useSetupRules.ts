import { useMemo, useState } from 'react';

import type { SportKey } from '@domain/match/rules';
import {
  copyRules,
  getStandardRules,
  listPresets,
  type RulesPreset,
} from '@domain/match/setup/presets';
import { createDraft, isDraftDirty, type RulesDraft } from '@domain/match/setup/rulesDraft';
import { selectSettings } from '@state/settings/settingsSlice';
import { useAppContext, useAppSelector } from '@ui/shared/hooks/store';

export interface SetupRules {
  sport: SportKey;
  selectSport(sport: SportKey): void;
  draft: RulesDraft;
  setDraft(draft: RulesDraft): void;
  presets: RulesPreset[];
  /** True if the user has edited the rules of any sport. */
  isDirty: boolean;
}

/** Keeps one draft for each sport, so that looking at another sport loses nothing. */
export function useSetupRules(previousMatchId?: string): SetupRules {
  const { storage } = useAppContext();
  const { defaultSport, clockDirection } = useAppSelector(selectSettings);
  const [previousRules] = useState(() =>
    previousMatchId ? storage.matches.loadSnapshot(previousMatchId)?.match.rules : undefined,
  );
  const [sport, selectSport] = useState(previousRules?.key ?? defaultSport);
  const [drafts, setDrafts] = useState<Partial<Record<SportKey, RulesDraft>>>(() =>
    previousRules ? { [previousRules.key]: createDraft(copyRules(previousRules)) } : {},
  );
  const presets = useMemo(
    () => listPresets(getStandardRules(sport, clockDirection), storage.lastRules.read(sport)),
    [storage, sport, clockDirection],
  );
  return {
    sport,
    selectSport,
    draft: drafts[sport] ?? createDraft(getStandardRules(sport, clockDirection)),
    setDraft: draft => setDrafts({ ...drafts, [sport]: draft }),
    presets,
    isDirty: Object.values(drafts).some(isDraftDirty),
  };
}
