import { decodeUtf8 } from '@domain/text/bytes';

import { ByteQueue } from './byteQueue';
import { type Frame, OPCODES } from './frame';
import { ProtocolError } from './protocolError';
import { Utf8Validator } from './utf8Validator';

/** Joins data frames into messages. Memory depends on the byte count, not the fragment count. */
export class MessageAssembler {
  private readonly fragments = new ByteQueue();
  private readonly utf8Validator = new Utf8Validator();
  /** The opcode of the incomplete message, or null between messages. */
  private messageOpcode: number | null = null;

  get bufferedByteCount(): number {
    return this.fragments.length;
  }

  /**
   * Returns the message that a final frame completes, and null for other frames.
   * Throws ProtocolError for a frame out of sequence or for invalid text.
   */
  addFrame({ isFinal, opcode, payload }: Frame): string | Uint8Array | null {
    const isContinuation = opcode === OPCODES.continuation;
    const isContinuationExpected = this.messageOpcode !== null;
    if (isContinuation !== isContinuationExpected) {
      throw new ProtocolError(
        `Frame is out of sequence: opcode=${opcode}, messageOpcode=${this.messageOpcode}`,
      );
    }
    this.messageOpcode ??= opcode;
    const isText = this.messageOpcode === OPCODES.text;
    if (isText) {
      this.utf8Validator.validateChunk(payload);
    }
    if (!isFinal) {
      this.fragments.append(payload);
      return null;
    }

    this.messageOpcode = null;
    const messageBytes = this.joinFragments(payload);
    if (!isText) {
      return messageBytes;
    }
    this.utf8Validator.validateEnd();
    return decodeUtf8(messageBytes);
  }

  private joinFragments(finalPayload: Uint8Array): Uint8Array {
    if (this.fragments.length === 0) {
      return finalPayload;
    }
    this.fragments.append(finalPayload);
    // The copy drops the queue's spare capacity.
    return this.fragments.read(this.fragments.length).slice();
  }
}
