export { DeleteMatchSheet } from './components/DeleteMatchSheet';
export { ExportButtons } from './components/ExportButtons';
export { SummaryScreen } from './screens/SummaryScreen';
