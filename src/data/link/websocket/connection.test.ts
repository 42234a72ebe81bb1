import {
  buildPeerHead,
  createEndpoint,
  openEndpoint,
  ROLE_NAMES,
  startEndpoint,
} from '../../../../test/websocket/endpoint';
import {
  BINARY,
  buildFrame,
  CONTINUATION,
  createCloseFrame,
  createFragments,
  createPayload,
  PING,
  PONG,
  TEXT,
} from '../../../../test/websocket/wireFormat';

const SHORT_FRAME = { opcode: TEXT, payload: 'ok' };
const LONG_FRAME = { opcode: TEXT, payload: 'scoreboard' };

describe.each(ROLE_NAMES)('%s connection', roleName => {
  describe('start', () => {
    test('leaves the socket unused until it is called', () => {
      const { socket } = createEndpoint(roleName);
      expect(socket.setListener).not.toHaveBeenCalled();
      expect(socket.write).not.toHaveBeenCalled();
    });

    test('delivers a frame that shares a chunk with the HTTP head, after onOpen', () => {
      const endpoint = startEndpoint(roleName);
      const events: unknown[] = [];
      endpoint.listener.onOpen.mockImplementation(() => events.push('open'));
      endpoint.listener.onMessage.mockImplementation(message => events.push(message));
      const frame = buildFrame(SHORT_FRAME, roleName === 'server');

      endpoint.receiveBytes(Uint8Array.of(...buildPeerHead(roleName), ...frame));

      expect(events).toEqual(['open', 'ok']);
    });
  });

  describe('send', () => {
    test('writes nothing before the upgrade completes', () => {
      const { connection, socket } = startEndpoint(roleName);
      socket.write.mockClear();
      connection.send('score');
      expect(socket.write).not.toHaveBeenCalled();
    });

    test('writes nothing after a TCP close', () => {
      const endpoint = openEndpoint(roleName);
      endpoint.receiveTcpClose();
      endpoint.connection.send('score');
      expect(endpoint.getWrites()).toEqual([]);
    });

    test('does not mutate the message', () => {
      const message = createPayload(9);
      openEndpoint(roleName).connection.send(message);
      expect(message).toEqual(createPayload(9));
    });

    test('writes only the bytes of an unaligned view', () => {
      const endpoint = openEndpoint(roleName);
      const payload = createPayload(20).subarray(3, 14);
      endpoint.connection.send(payload);
      expect(endpoint.getWrites()).toEqual(
        endpoint.buildExpectedWrites([{ opcode: BINARY, payload }]),
      );
    });
  });

  describe('maxMessageBytes', () => {
    test('accepts consecutive messages of exactly the limit', () => {
      const endpoint = openEndpoint(roleName, { maxMessageBytes: 5 });
      const fragments = createFragments(TEXT, ['sc', 'ore']);
      endpoint.receiveFrames([...fragments, ...fragments]);
      expect(endpoint.getMessages()).toEqual(['score', 'score']);
    });

    test.each([
      ['one byte too many', [{ opcode: BINARY, declaredLength: 6 }]],
      ['4 GB', [{ opcode: BINARY, declaredLength: 2 ** 32 }]],
      [
        'too many bytes across fragments',
        [
          { ...SHORT_FRAME, isFinal: false },
          { opcode: CONTINUATION, declaredLength: 4 },
        ],
      ],
    ])('closes with 1009 as soon as a header declares %s', (_name, frames) => {
      const endpoint = openEndpoint(roleName, { maxMessageBytes: 5 });
      endpoint.receiveFrames(frames);
      expect(endpoint.getWrites()).toEqual(endpoint.buildExpectedWrites([createCloseFrame(1009)]));
    });

    test('does not apply to control frames', () => {
      const endpoint = openEndpoint(roleName, { maxMessageBytes: 5 });
      endpoint.receiveFrames([{ ...LONG_FRAME, opcode: PING }]);
      expect(endpoint.getWrites()).toEqual(
        endpoint.buildExpectedWrites([{ ...LONG_FRAME, opcode: PONG }]),
      );
    });

    test.each([
      { oldLimit: 5, newLimit: 10, expected: ['ok', 'scoreboard'] },
      { oldLimit: 10, newLimit: 5, expected: ['ok'] },
    ])(
      'changes from $oldLimit to $newLimit for the next frame in the same chunk',
      ({ oldLimit, newLimit, expected }) => {
        const endpoint = openEndpoint(roleName, { maxMessageBytes: oldLimit });
        endpoint.listener.onMessage.mockImplementation(() =>
          endpoint.connection.setMaxMessageBytes(newLimit),
        );
        endpoint.receiveFrames([SHORT_FRAME, LONG_FRAME]);
        expect(endpoint.getMessages()).toEqual(expected);
      },
    );
  });

  describe('close', () => {
    test('writes code 1000 by default, before it ends the socket', () => {
      const endpoint = openEndpoint(roleName);
      endpoint.socket.end.mockImplementation(endpoint.getWrites);
      endpoint.connection.close();
      expect(endpoint.socket.end).toHaveReturnedWith(
        endpoint.buildExpectedWrites([createCloseFrame(1000)]),
      );
    });

    test('is idempotent', () => {
      const { connection, socket } = openEndpoint(roleName);
      connection.close();
      connection.close();
      expect(socket.write).toHaveBeenCalledTimes(1);
      expect(socket.end).toHaveBeenCalledTimes(1);
    });

    test('ends the socket without a frame before the upgrade completes', () => {
      const { connection, socket } = startEndpoint(roleName);
      socket.write.mockClear();
      connection.close();
      expect(socket.write).not.toHaveBeenCalled();
      expect(socket.end).toHaveBeenCalledTimes(1);
    });
  });

  test('destroy destroys the socket without a frame', () => {
    const { connection, socket } = openEndpoint(roleName);
    connection.destroy();
    expect(socket.write).not.toHaveBeenCalled();
    expect(socket.destroy).toHaveBeenCalledTimes(1);
  });

  test.each(['close', 'destroy'] as const)('no callback follows %s inside onMessage', method => {
    const endpoint = openEndpoint(roleName);
    endpoint.listener.onMessage.mockImplementation(() => endpoint.connection[method]());

    endpoint.receiveFrames([SHORT_FRAME, LONG_FRAME, createCloseFrame(1000)]);
    endpoint.receiveTcpClose();

    expect(endpoint.getMessages()).toEqual(['ok']);
    expect(endpoint.listener.onClose).not.toHaveBeenCalled();
  });

  describe('onClose', () => {
    test.each([
      ['before', startEndpoint],
      ['after', openEndpoint],
    ])('reports a TCP close %s the upgrade', (_name, setUpEndpoint) => {
      const endpoint = setUpEndpoint(roleName);
      endpoint.receiveTcpClose();
      expect(endpoint.listener.onClose).toHaveBeenCalledTimes(1);
    });

    test('is called once when a TCP close follows a close frame', () => {
      const endpoint = openEndpoint(roleName);
      endpoint.receiveFrames([createCloseFrame(1000)]);
      endpoint.receiveTcpClose();
      expect(endpoint.listener.onClose).toHaveBeenCalledTimes(1);
    });
  });

  test('propagates an exception from onMessage', () => {
    const endpoint = openEndpoint(roleName);
    endpoint.listener.onMessage.mockImplementation(() => {
      throw new Error('Listener failed');
    });
    expect(() => endpoint.receiveFrames([SHORT_FRAME])).toThrow('Listener failed');
  });
});

test('a server does not open if the socket closes while it writes the response', () => {
  const endpoint = startEndpoint('server');
  endpoint.socket.write.mockImplementation(endpoint.receiveTcpClose);
  endpoint.receiveBytes(buildPeerHead('server'));
  expect(endpoint.listener.onOpen).not.toHaveBeenCalled();
});

test('a client masks each frame with a new random key', () => {
  const endpoint = openEndpoint('client');
  const maskingKeys = [Uint8Array.of(1, 2, 3, 4), Uint8Array.of(5, 6, 7, 8)];
  maskingKeys.forEach(key => endpoint.crypto.generateRandomBytes.mockReturnValueOnce(key));

  endpoint.connection.send('score');
  endpoint.connection.send('score');

  expect(endpoint.getWrites().map(frame => frame.slice(2, 6))).toEqual(maskingKeys);
});
