export { BoardMirror } from './components/BoardMirror';
export { BoardText } from './components/BoardText';
export { DisplayBoard } from './components/DisplayBoard';
export { useBoardMetrics } from './hooks/useBoardMetrics';
export { BoardScreen } from './screens/BoardScreen';
