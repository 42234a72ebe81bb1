import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditRulesSheet, EditTeamsSheet } from '@ui/features/setup';
import { Sheet } from '@ui/shared/components/Sheet';
import { describeUndoAction, isolateName } from '@ui/shared/i18n/matchText';

import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions, type PageRoute, type SheetRoute } from '../hooks/useScoringActions';
import { CorrectionPrompt } from './CorrectionPrompt';
import { EndMatchPrompt, isOvertimeOffered } from './EndMatchPrompt';
import { ForfeitPrompt } from './ForfeitPrompt';
import { LevelGamePrompt } from './LevelGamePrompt';
import { LiveTimeline } from './LiveTimeline';
import { MatchMenu } from './MatchMenu';
import { ScoringScope } from './ScoringScope';
import { SetClockForm } from './SetClockForm';
import { TeamActions } from './TeamActions';

interface SheetPage {
  title: string;
  content: ReactElement;
  isForm?: boolean;
}

function useSheetPage(sheet: PageRoute): SheetPage {
  const { t } = useTranslation();
  const match = useActiveMatch();
  switch (sheet.name) {
    case 'team':
      return { title: match[sheet.side].name, content: <TeamActions side={sheet.side} /> };
    case 'menu':
      return { title: t('actions.menu'), content: <MatchMenu /> };
    case 'setClock':
      return { title: t('actions.setClock'), content: <SetClockForm />, isForm: true };
    case 'timeline':
      return { title: t('actions.timeline'), content: <LiveTimeline /> };
    case 'correction': {
      const { eventId, side, type, amount } = sheet.entry;
      const actionText = describeUndoAction(t, { action: type, delta: amount });
      return {
        title: `${isolateName(match[side].name)} ${actionText}`,
        content: <CorrectionPrompt eventId={eventId} />,
      };
    }
    case 'endMatch':
      return {
        title: t(isOvertimeOffered(match) ? 'ending.levelTitle' : 'ending.title'),
        content: <EndMatchPrompt />,
      };
    case 'levelGame':
      return { title: t('ending.levelTitle'), content: <LevelGamePrompt /> };
    case 'forfeit':
      return {
        title: t('ending.winnerTitle', { ending: t(`endings.${sheet.ending}`) }),
        content: <ForfeitPrompt ending={sheet.ending} />,
      };
  }
}

function PagedSheet({ sheet }: { sheet: PageRoute }): ReactElement {
  const actions = useScoringActions();
  const { title, content, isForm } = useSheetPage(sheet);
  return (
    <Sheet title={title} isForm={isForm} onClose={actions.closeSheet}>
      {/* The content is drawn at the app's root, outside the screen's scope. */}
      <ScoringScope actions={actions}>{content}</ScoringScope>
    </Sheet>
  );
}

export function ScoringSheet({ sheet }: { sheet: SheetRoute }): ReactElement {
  const match = useActiveMatch();
  const { applyAndCloseSheet, closeSheet } = useScoringActions();
  switch (sheet.name) {
    case 'editTeams':
      return (
        <EditTeamsSheet
          match={match}
          onSave={teams => applyAndCloseSheet({ type: 'editTeams', ...teams })}
          onClose={closeSheet}
        />
      );
    case 'editRules':
      return (
        <EditRulesSheet
          match={match}
          onSave={rules => applyAndCloseSheet({ type: 'editRules', rules })}
          onClose={closeSheet}
        />
      );
    default:
      return <PagedSheet sheet={sheet} />;
  }
}
