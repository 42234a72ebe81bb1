export { Board } from './components/Board';
export { BoardMirror } from './components/BoardMirror';
export { BoardText } from './components/BoardText';
export { GameEndCard } from './components/GameEndCard';
export { useBoardMetrics } from './hooks/useBoardMetrics';
export { BoardScreen } from './screens/BoardScreen';
