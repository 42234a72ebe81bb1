export { EditRulesSheet } from './components/EditRulesSheet';
export { EditTeamsSheet } from './components/EditTeamsSheet';
export { SetupScreen } from './screens/SetupScreen';
