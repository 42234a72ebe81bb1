/* eslint-disable no-bitwise */
import { MASKING_KEY_BYTES } from './frame';

/** Returns a copy of `payload` XORed with `maskingKey`. Masking is its own inverse. */
export function applyMask(payload: Uint8Array, maskingKey: Uint8Array): Uint8Array {
  // Hermes interprets this loop, so it works on 32-bit words. Copying aligns both arrays.
  const result = new Uint8Array(payload);
  const keyWord = new Int32Array(new Uint8Array(maskingKey).buffer)[0]!;
  const wordCount = Math.floor(result.length / MASKING_KEY_BYTES);
  const words = new Int32Array(result.buffer, 0, wordCount);
  for (let index = 0; index < wordCount; index++) {
    words[index]! ^= keyWord;
  }
  for (let index = wordCount * MASKING_KEY_BYTES; index < result.length; index++) {
    result[index]! ^= maskingKey[index % MASKING_KEY_BYTES]!;
  }
  return result;
}
