export { EditRulesForm } from './components/EditRulesForm';
export { EditTeamsForm } from './components/EditTeamsForm';
export { SetupScreen } from './screens/SetupScreen';
