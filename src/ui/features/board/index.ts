export { BoardMirror } from './components/BoardMirror';
export { BoardText } from './components/BoardText';
export { DisplayBoard } from './components/DisplayBoard';
export { useBoardMetrics } from './hooks/useBoardMetrics';
export { BoardScreen } from './screens/BoardScreen';
export { TeamScore } from './components/TeamScore';
export { TimeUpFlash } from './components/TimeUpFlash';
export { useScoreAnnouncement } from './hooks/useScoreAnnouncement';
export { describeTeamStatus, getFlagText, getTeamStatus } from './teamStatus';
