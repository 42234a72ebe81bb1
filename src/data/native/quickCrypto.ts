import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoProvider } from '@data/crypto/cryptoProvider';
import type { CryptoProvider } from '@domain/ports/crypto';

export const quickCryptoProvider: CryptoProvider = createCryptoProvider(QuickCrypto);
