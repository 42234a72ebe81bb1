export { ControllerScreen } from './screens/ControllerScreen';
