// What tap mode and the controller share: the actions, the menu and its sheets.
export { DoubleTapGuard } from './components/DoubleTapGuard';
export { PointButton } from './components/PointButton';
export { ScoringSheet } from './components/ScoringSheet';
export { UndoCaption } from './components/UndoCaption';
export { useScoring, type Scoring } from './hooks/useScoring';
export { useUndo } from './hooks/useUndo';
