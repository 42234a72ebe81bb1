// What tap mode and the controller share: the actions, the offers, the menu and its sheets.
export { OfferBar } from './components/OfferBar';
export { PointButton } from './components/PointButton';
export { ScoringProvider } from './components/ScoringProvider';
export { useClockButton } from './hooks/useClockButton';
export { useCountdownControls } from './hooks/useCountdownControls';
export { useActiveMatch, useMatchSelector } from './hooks/useMatchSelector';
export { useScoringActions } from './hooks/useScoringActions';
export { useTeam } from './hooks/useTeam';
export { useTeamControls } from './hooks/useTeamControls';
export { useUndo, type UndoTarget } from './hooks/useUndo';
export { describeCountdownBriefly } from './shortTeamName';
