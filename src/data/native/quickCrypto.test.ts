import { declareCryptoProviderTests } from '../../../test/nativeFakes/cryptoProviderSuite';
import { quickCryptoProvider } from './quickCrypto';

jest.mock('react-native-nitro-modules', () => require('../../../test/nativeFakes/nitroModules'));
// Needs native code at import, and the provider never calls it.
jest.mock('react-native-quick-base64', () => ({}));

declareCryptoProviderTests(quickCryptoProvider);
