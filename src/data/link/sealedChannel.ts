import type { CryptoProvider } from '@domain/ports/crypto';
import { decodeUtf8, encodeUtf8 } from '@domain/text/bytes';

const IV_BYTES = 12;

function createIv(counter: number): Uint8Array {
  const iv = new Uint8Array(IV_BYTES);
  new DataView(iv.buffer).setBigUint64(IV_BYTES - 8, BigInt(counter));
  return iv;
}

/**
 * AES-256-GCM for one socket. Each direction has its own key and counts its frames as the IV,
 * so a frame that is replayed, reordered, reflected or altered does not open.
 */
export class SealedChannel {
  private sentCount = 0;
  private receivedCount = 0;

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly sendKey: Uint8Array,
    private readonly receiveKey: Uint8Array,
  ) {}

  sealText(text: string): Uint8Array {
    return this.crypto.encrypt(this.sendKey, createIv(this.sentCount++), encodeUtf8(text));
  }

  openFrame(frame: Uint8Array): string | null {
    const plaintext = this.crypto.decrypt(this.receiveKey, createIv(this.receivedCount++), frame);
    return plaintext && decodeUtf8(plaintext);
  }
}
