export { LinkStatusButton } from './components/LinkStatusButton';
export { PairingLine } from './components/PairingLine';
export { DisplayScreen } from './screens/DisplayScreen';
export { PairScreen } from './screens/PairScreen';
