import type { CryptoProvider } from '@/platform/crypto';

/** The Web Crypto API, which Node and Chromium both provide. */
export const webCrypto: CryptoProvider = {
  createUuid: () => crypto.randomUUID(),
  async hashSha256(bytes) {
    const digest = await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
};
