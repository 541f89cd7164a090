import { webCrypto } from './standard';

export const crypto = webCrypto();
