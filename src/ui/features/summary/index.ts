export { DeleteMatchSheet } from './components/DeleteMatchSheet';
export { ExportButtons } from './components/ExportButtons';
export { PeriodTable } from './components/PeriodTable';
export { Timeline } from './components/Timeline';
export { useMatchReport } from './hooks/useMatchReport';
export { SummaryScreen } from './screens/SummaryScreen';
