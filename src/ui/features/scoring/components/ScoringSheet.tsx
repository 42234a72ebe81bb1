import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPeriodEnding } from '@domain/match/periods';
import { EditTeamsForm } from '@ui/features/setup';
import { Sheet } from '@ui/shared/components/Sheet';

import type { Scoring, SheetName } from '../hooks/useScoring';
import { EndMatchPrompt } from './EndMatchPrompt';
import { MatchMenu } from './MatchMenu';
import { SetClockForm } from './SetClockForm';
import { TeamActions } from './TeamActions';

interface SheetPage {
  title: string;
  content: ReactElement;
  isForm?: boolean;
}

function getSheetPage(t: TFunction, sheet: SheetName, scoring: Scoring): SheetPage {
  const { match, applyAndCloseSheet } = scoring;
  switch (sheet) {
    case 'home':
    case 'away':
      return { title: match[sheet].name, content: <TeamActions scoring={scoring} side={sheet} /> };
    case 'menu':
      return { title: t('actions.menu'), content: <MatchMenu scoring={scoring} /> };
    case 'setClock':
      return {
        title: t('actions.setClock'),
        content: <SetClockForm scoring={scoring} />,
        isForm: true,
      };
    case 'editTeams':
      return {
        title: t('actions.editTeams'),
        content: (
          <EditTeamsForm
            match={match}
            onSave={teams => applyAndCloseSheet({ type: 'editTeams', ...teams })}
          />
        ),
        isForm: true,
      };
    case 'endMatch':
      return {
        title: t(
          getPeriodEnding(match) === 'overtimeOrDraw' ? 'ending.levelTitle' : 'ending.title',
        ),
        content: <EndMatchPrompt scoring={scoring} />,
      };
  }
}

export function ScoringSheet({ scoring }: { scoring: Scoring }): ReactElement | null {
  const { t } = useTranslation();
  if (scoring.sheet === null) {
    return null;
  }
  const { title, content, isForm } = getSheetPage(t, scoring.sheet, scoring);
  return (
    <Sheet title={title} isForm={isForm} onClose={scoring.closeSheet}>
      {content}
    </Sheet>
  );
}
