import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPeriodEnding } from '@domain/match/periods';
import { EditTeamsForm } from '@ui/features/setup';
import { Sheet } from '@ui/shared/components/Sheet';

import { useActiveMatch } from '../hooks/useMatchSelector';
import {
  ScoringActionsContext,
  useScoringActions,
  type SheetRoute,
} from '../hooks/useScoringActions';
import { EndMatchPrompt } from './EndMatchPrompt';
import { MatchMenu } from './MatchMenu';
import { SetClockForm } from './SetClockForm';
import { TeamActions } from './TeamActions';

interface SheetPage {
  title: string;
  content: ReactElement;
  isForm?: boolean;
}

function useSheetPage(sheet: SheetRoute): SheetPage {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAndCloseSheet } = useScoringActions();
  switch (sheet.name) {
    case 'team':
      return { title: match[sheet.side].name, content: <TeamActions side={sheet.side} /> };
    case 'menu':
      return { title: t('actions.menu'), content: <MatchMenu /> };
    case 'setClock':
      return {
        title: t('actions.setClock'),
        content: <SetClockForm />,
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
        content: <EndMatchPrompt />,
      };
  }
}

export function ScoringSheet({ sheet }: { sheet: SheetRoute }): ReactElement {
  const actions = useScoringActions();
  const { title, content, isForm } = useSheetPage(sheet);
  return (
    <Sheet title={title} isForm={isForm} onClose={actions.closeSheet}>
      <ScoringActionsContext value={actions}>{content}</ScoringActionsContext>
    </Sheet>
  );
}
