export interface CryptoProvider {
  createUuid(): string;
  /** Returns the digest as lowercase hexadecimal. */
  hashSha256(bytes: Uint8Array): Promise<string>;
}
