import nodeCrypto from 'node:crypto';

import { mmkvFactory } from './mmkv';

// Replaces the C++ objects behind quick-crypto and MMKV; both libraries' JavaScript still runs.

/** Like C++, accepts only an ArrayBuffer and reads all of it. */
function readArrayBuffer(arrayBuffer: ArrayBuffer) {
  if (ArrayBuffer.isView(arrayBuffer)) {
    throw new TypeError('Expected an ArrayBuffer, received a view');
  }
  return new Uint8Array(arrayBuffer);
}

function copyToArrayBuffer(bytes: Uint8Array) {
  return new Uint8Array(bytes).buffer;
}

interface CipherArguments {
  isCipher: boolean;
  cipherType: nodeCrypto.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}

function createCipher({ isCipher, cipherType, cipherKey, iv }: CipherArguments) {
  const cipher = isCipher
    ? nodeCrypto.createCipheriv(cipherType, readArrayBuffer(cipherKey), readArrayBuffer(iv))
    : nodeCrypto.createDecipheriv(cipherType, readArrayBuffer(cipherKey), readArrayBuffer(iv));
  return {
    update: (data: ArrayBuffer) => copyToArrayBuffer(cipher.update(readArrayBuffer(data))),
    final: () => copyToArrayBuffer(cipher.final()),
    getAuthTag: () => copyToArrayBuffer((cipher as nodeCrypto.CipherGCM).getAuthTag()),
    setAuthTag(tag: ArrayBuffer) {
      (cipher as nodeCrypto.DecipherGCM).setAuthTag(readArrayBuffer(tag));
      return true;
    },
  };
}

function createHashObject() {
  let hash: nodeCrypto.Hash;
  return {
    createHash(algorithm: string) {
      hash = nodeCrypto.createHash(algorithm);
    },
    update: (data: ArrayBuffer) => hash.update(readArrayBuffer(data)),
    digest: () => copyToArrayBuffer(hash.digest()),
  };
}

function deriveKeySync(
  digest: string,
  key: ArrayBuffer,
  salt: ArrayBuffer,
  info: ArrayBuffer,
  length: number,
) {
  return nodeCrypto.hkdfSync(
    digest,
    readArrayBuffer(key),
    readArrayBuffer(salt),
    readArrayBuffer(info),
    length,
  );
}

const hybridObjectFactories = {
  Utils: () => ({
    stringToBuffer: (text: string, encoding: BufferEncoding) =>
      copyToArrayBuffer(Buffer.from(text, encoding)),
    timingSafeEqual: (left: ArrayBuffer, right: ArrayBuffer) =>
      nodeCrypto.timingSafeEqual(readArrayBuffer(left), readArrayBuffer(right)),
  }),
  Random: () => ({
    randomFillSync: (arrayBuffer: ArrayBuffer, offset: number, size: number) =>
      nodeCrypto.randomFillSync(readArrayBuffer(arrayBuffer), offset, size),
  }),
  Hash: createHashObject,
  Hkdf: () => ({ deriveKeySync }),
  Cipher: () => ({ getCipherInfo: (name: string) => nodeCrypto.getCipherInfo(name) }),
  CipherFactory: () => ({ createCipher }),
  MMKVFactory: () => mmkvFactory,
  MMKVPlatformContext: () => ({ getBaseDirectory: () => '/mmkv', getAppGroupDirectory() {} }),
};

export const NitroModules = {
  createHybridObject: (name: keyof typeof hybridObjectFactories) => hybridObjectFactories[name](),
};
