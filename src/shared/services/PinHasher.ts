export type PinHasher = {
  /** Returns the PBKDF2 hash of a PIN or recovery code, together with its random salt. */
  hashSecret(secret: string): Promise<string>;
  /** Compares in constant time. A malformed `storedHash` matches no secret. */
  verifySecret(secret: string, storedHash: string): Promise<boolean>;
  /** Returns cryptographically secure bytes. */
  createRandomBytes(byteCount: number): Uint8Array;
};
