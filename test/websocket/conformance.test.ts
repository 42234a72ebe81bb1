import { encodeHex } from '@domain/text/bytes';

import { CONFORMANCE_SECTIONS } from './conformanceCases';
import { openEndpoint, ROLE_NAMES } from './endpoint';
import { CLOSE } from './wireFormat';

describe.each(ROLE_NAMES)('%s', roleName => {
  describe.each([
    ['in one chunk', Infinity],
    ['one byte at a time', 1],
  ])('receiving %s', (_chunking, chunkLength) => {
    describe.each(Object.entries(CONFORMANCE_SECTIONS))('%s', (_section, cases) => {
      test.each(cases)('%s', (_name, input, expected) => {
        const endpoint = openEndpoint(roleName);
        endpoint.listener.onMessage.mockImplementation(endpoint.connection.send);

        endpoint.receiveFrames(input, chunkLength);

        const expectedWrites = endpoint.buildExpectedWrites(expected);
        const expectedCloseCount = expected.filter(frame => frame.opcode === CLOSE).length;
        expect(endpoint.getWrites().map(encodeHex)).toEqual(expectedWrites.map(encodeHex));
        expect(endpoint.socket.end).toHaveBeenCalledTimes(expectedCloseCount);
        expect(endpoint.listener.onClose).toHaveBeenCalledTimes(expectedCloseCount);
      });
    });
  });
});
