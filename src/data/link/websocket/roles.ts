import type { CryptoProvider } from '@domain/ports/crypto';
import type { SocketAddress, TcpSocket } from '@domain/ports/sockets';

import { MASKING_KEY_BYTES } from './frame';
import { encodeFrame } from './frameEncoder';
import type { HttpHead } from './httpHead';
import {
  encodeErrorResponse,
  encodeUpgradeRequest,
  encodeUpgradeResponse,
  generateUpgradeKey,
  parseUpgradeRequest,
  validateUpgradeResponse,
} from './upgrade';
import type { UpgradeError } from './upgradeError';

/** Everything that differs between the server's and the client's end of a connection. */
export interface Role {
  /** Whether the peer's frames must be masked. */
  readonly isMaskExpected: boolean;
  startUpgrade(): void;
  /** Throws UpgradeError if the peer's `head` is invalid. */
  completeUpgrade(head: HttpHead): void;
  rejectUpgrade(error: UpgradeError): void;
  writeFrame(opcode: number, payload: Uint8Array): void;
}

export function createServerRole(socket: TcpSocket, crypto: CryptoProvider): Role {
  return {
    isMaskExpected: true,
    startUpgrade: () => {},
    completeUpgrade: request =>
      socket.write(encodeUpgradeResponse(parseUpgradeRequest(request), crypto)),
    rejectUpgrade: error => socket.write(encodeErrorResponse(error.status)),
    writeFrame: (opcode, payload) => socket.write(encodeFrame(opcode, payload, null)),
  };
}

export function createClientRole(
  socket: TcpSocket,
  crypto: CryptoProvider,
  address: SocketAddress,
): Role {
  const key = generateUpgradeKey(crypto);
  return {
    isMaskExpected: false,
    startUpgrade: () => socket.write(encodeUpgradeRequest(address, key)),
    completeUpgrade: response => validateUpgradeResponse(response, key, crypto),
    rejectUpgrade: () => {},
    writeFrame: (opcode, payload) =>
      socket.write(encodeFrame(opcode, payload, crypto.generateRandomBytes(MASKING_KEY_BYTES))),
  };
}
