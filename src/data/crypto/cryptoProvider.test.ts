import nodeCrypto from 'node:crypto';

import { declareCryptoProviderTests } from '../../../test/nativeFakes/cryptoProviderSuite';
import { createCryptoProvider } from './cryptoProvider';

declareCryptoProviderTests(createCryptoProvider(nodeCrypto));
