export { EditRulesForm } from './components/EditRulesForm';
export { EditRulesSheet } from './components/EditRulesSheet';
export { EditTeamsForm } from './components/EditTeamsForm';
export { EditTeamsSheet } from './components/EditTeamsSheet';
export { SetupScreen } from './screens/SetupScreen';
