import fc from 'fast-check';

import { ByteQueue } from '@data/link/websocket/byteQueue';
import { readFrame } from '@data/link/websocket/frameParser';
import { ProtocolError } from '@data/link/websocket/protocolError';

import { buildPeerHead, type Endpoint, openEndpoint, ROLE_NAMES, startEndpoint } from './endpoint';
import {
  BINARY,
  buildFrame,
  CLOSE,
  CONTINUATION,
  createFragments,
  PING,
  PONG,
  TEXT,
} from './wireFormat';

const PARAMETERS = { seed: 6455, numRuns: 500 };
const MAX_MESSAGE_BYTES = 256;
const MAX_HEADER_BYTES = 14;

const chunkLengths = fc.integer({ min: 1, max: 40 });
const randomBytes = fc.uint8Array({ maxLength: 300, size: 'max' });
const frameSpecs = fc.record({
  opcode: fc.constantFrom(TEXT, BINARY, CONTINUATION, PING, PONG, CLOSE),
  isFinal: fc.boolean(),
  payload: fc.oneof(fc.string({ unit: 'binary' }), randomBytes),
});
const textFragmentLists = fc.array(fc.string({ unit: 'binary' }), { minLength: 1 });

/** Applies up to three random splices, so that most of the input stays well formed. */
function mutateBytes(originals: fc.Arbitrary<Uint8Array>) {
  const splices = fc.tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 3 }));
  return fc.tuple(originals, fc.array(splices, { maxLength: 3 })).map(([original, edits]) => {
    const bytes = [...original];
    for (const [offset, deleteCount, insertedBytes] of edits) {
      bytes.splice(offset % (bytes.length + 1), deleteCount, ...insertedBytes);
    }
    return Uint8Array.from(bytes);
  });
}

function getOutcome(endpoint: Endpoint) {
  return {
    writes: endpoint.getWrites(),
    messages: endpoint.getMessages(),
    openCount: endpoint.listener.onOpen.mock.calls.length,
    closeCount: endpoint.listener.onClose.mock.calls.length,
  };
}

describe.each(ROLE_NAMES)('%s', roleName => {
  const isMaskExpected = roleName === 'server';
  const heads = fc.oneof(randomBytes, mutateBytes(fc.constant(buildPeerHead(roleName))));
  const frameGroups = fc.oneof(
    { weight: 3, arbitrary: textFragmentLists.map(texts => createFragments(TEXT, texts)) },
    { weight: 1, arbitrary: fc.tuple(frameSpecs) },
  );
  const encodedFrames = fc
    .array(frameGroups)
    .map(groups => Buffer.concat(groups.flat().map(frame => buildFrame(frame, isMaskExpected))));
  const frameStreams = fc.oneof(randomBytes, mutateBytes(encodedFrames));

  test.each([
    ['upgrade', heads, startEndpoint],
    ['frame', frameStreams, openEndpoint],
  ])('handles arbitrary %s bytes identically for any chunking', (_name, inputs, setUpEndpoint) => {
    fc.assert(
      fc.property(inputs, chunkLengths, (bytes, chunkLength) => {
        const unchunked = setUpEndpoint(roleName, { maxMessageBytes: MAX_MESSAGE_BYTES });
        const chunked = setUpEndpoint(roleName, { maxMessageBytes: MAX_MESSAGE_BYTES });

        unchunked.receiveBytes(bytes);
        chunked.receiveBytes(bytes, chunkLength);

        expect(getOutcome(chunked)).toEqual(getOutcome(unchunked));
      }),
      PARAMETERS,
    );
  });

  test('opens or closes within 4 KB of any upgrade bytes', () => {
    fc.assert(
      fc.property(heads, fc.nat(255), (head, paddingByte) => {
        const endpoint = startEndpoint(roleName);

        endpoint.receiveBytes(Buffer.concat([head, Buffer.alloc(4096 - head.length, paddingByte)]));

        const { openCount, closeCount } = getOutcome(endpoint);
        expect(openCount + closeCount).toBeGreaterThan(0);
      }),
      PARAMETERS,
    );
  });

  test('never waits for more bytes than one frame of the maximum size', () => {
    const constraints = { isMaskExpected, maxDataBytes: MAX_MESSAGE_BYTES };
    const oversizedHeaders = fc
      .maxSafeNat()
      .map(declaredLength => buildFrame({ opcode: BINARY, declaredLength }, isMaskExpected));
    fc.assert(
      fc.property(fc.oneof(frameStreams, mutateBytes(oversizedHeaders)), bytes => {
        const input = new ByteQueue();
        input.append(Buffer.concat([bytes], MAX_HEADER_BYTES + MAX_MESSAGE_BYTES));
        try {
          return readFrame(input, constraints) !== null;
        } catch (error) {
          return error instanceof ProtocolError;
        }
      }),
      PARAMETERS,
    );
  });

  test('delivers any valid fragmented text with interleaved pings', () => {
    fc.assert(
      fc.property(textFragmentLists, chunkLengths, (texts, chunkLength) => {
        const endpoint = openEndpoint(roleName);
        const frames = createFragments(TEXT, texts).flatMap(frame => [frame, { opcode: PING }]);

        endpoint.receiveFrames(frames, chunkLength);

        expect(endpoint.getMessages()).toEqual([texts.join('')]);
      }),
      PARAMETERS,
    );
  });
});
