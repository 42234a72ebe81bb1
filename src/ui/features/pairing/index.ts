export { LinkStatusButton } from './components/LinkStatusButton';
export { DisplayScreen } from './screens/DisplayScreen';
export { PairScreen } from './screens/PairScreen';
