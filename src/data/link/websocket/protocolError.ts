import { CLOSE_CODES } from './closeCodes';

/** Invalid frame data from the peer. The connection closes with `closeCode`. */
export class ProtocolError extends Error {
  readonly closeCode: number;

  constructor(message: string, closeCode: number = CLOSE_CODES.protocolError) {
    super(message);
    this.name = 'ProtocolError';
    this.closeCode = closeCode;
  }
}
