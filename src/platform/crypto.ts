import { install } from 'react-native-quick-crypto';
import { webCrypto } from './standard';

// Hermes has no `crypto`, and the HPKE library looks for it as a global.
install();

export const crypto = webCrypto();
