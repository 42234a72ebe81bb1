// What tap mode and the controller share: the actions, the offers, the menu and its sheets.
export { DoubleTapGuard } from './components/DoubleTapGuard';
export { PointButton } from './components/PointButton';
export { ScoringProvider } from './components/ScoringProvider';
export { UndoCaption } from './components/UndoCaption';
export { useClockButton } from './hooks/useClockButton';
export { useActiveMatch, useMatchSelector } from './hooks/useMatchSelector';
export { ScoringSheetHost as ScoringSheet, useScoring, type Scoring } from './hooks/useScoring';
export { useScoringActions } from './hooks/useScoringActions';
export { useUndo } from './hooks/useUndo';
export { OfferBar } from './components/OfferBar';
export { useCountdownControls } from './hooks/useCountdownControls';
export { useTeam } from './hooks/useTeam';
export { useTeamControls } from './hooks/useTeamControls';
export { getShortTeamName } from './shortTeamName';
