import { decodeUtf8 } from '@domain/text/bytes';

import { type Endpoint, startEndpoint } from '../../../../test/websocket/endpoint';
import { buildRequest, buildResponse, SAMPLE_KEY } from '../../../../test/websocket/wireFormat';

function buildPaddedHead(buildHead: typeof buildRequest, byteCount: number) {
  return buildHead({ Padding: 'a'.repeat(byteCount - buildHead({ Padding: '' }).length) });
}

function getWrittenText(endpoint: Endpoint) {
  return endpoint.getWrites().map(decodeUtf8).join('');
}

function expectFailedUpgrade({ listener, socket }: Endpoint) {
  expect(listener.onOpen).not.toHaveBeenCalled();
  expect(listener.onClose).toHaveBeenCalledTimes(1);
  expect(socket.end).toHaveBeenCalledTimes(1);
}

describe('server', () => {
  test.each([
    ['the sample key of RFC 6455', buildRequest()],
    ['mixed-case names and tokens', buildRequest({ Upgrade: null, uPGRADE: 'WebSocket' })],
    ['a Connection token list', buildRequest({ Connection: 'keep-alive, Upgrade' })],
    ['whitespace around a value', buildRequest({ 'Sec-WebSocket-Key': `\t${SAMPLE_KEY} ` })],
    ['an extension offer', buildRequest({ 'Sec-WebSocket-Extensions': 'permessage-deflate' })],
    ['a path and query', buildRequest({}, 'GET /board?id=1 HTTP/1.1')],
    ['exactly 4096 bytes', buildPaddedHead(buildRequest, 4096)],
  ])('accepts a request with %s', (_name, request) => {
    const endpoint = startEndpoint('server');
    endpoint.receiveBytes(request);
    expect(getWrittenText(endpoint)).toBe(decodeUtf8(buildResponse()));
    expect(endpoint.listener.onOpen).toHaveBeenCalledTimes(1);
  });

  test.each([
    [400, 'the POST method', buildRequest({}, 'POST / HTTP/1.1')],
    [400, 'HTTP/1.0', buildRequest({}, 'GET / HTTP/1.0')],
    [400, 'no Host', buildRequest({ Host: null })],
    [400, 'no Upgrade', buildRequest({ Upgrade: null })],
    [400, 'another protocol', buildRequest({ Upgrade: 'h2c' })],
    [400, 'no upgrade token', buildRequest({ Connection: 'no-upgrade' })],
    [400, 'no key', buildRequest({ 'Sec-WebSocket-Key': null })],
    [400, 'a short key', buildRequest({ 'Sec-WebSocket-Key': 'c2hvcnQ=' })],
    [400, 'a repeated key', buildRequest({ 'sec-websocket-key': SAMPLE_KEY })],
    [400, 'a space in a header name', buildRequest({ 'Invalid Name': 'a' })],
    [400, 'a bare line feed', buildRequest({ Origin: 'a\nb' })],
    [426, 'version 8', buildRequest({ 'Sec-WebSocket-Version': '8' })],
    [431, '4097 bytes', buildPaddedHead(buildRequest, 4097)],
  ])('responds %d to a request with %s', (status, _name, request) => {
    const endpoint = startEndpoint('server');
    endpoint.receiveBytes(request);
    expect(getWrittenText(endpoint)).toMatch(new RegExp(`^HTTP/1.1 ${status} .+\r\n\r\n$`, 's'));
    expectFailedUpgrade(endpoint);
  });

  test('names the supported version when it rejects another', () => {
    const endpoint = startEndpoint('server');
    endpoint.receiveBytes(buildRequest({ 'Sec-WebSocket-Version': '8' }));
    expect(getWrittenText(endpoint)).toContain('\r\nSec-WebSocket-Version: 13\r\n');
  });
});

describe('client', () => {
  test('sends the upgrade request on start', () => {
    expect(getWrittenText(startEndpoint('client'))).toBe(decodeUtf8(buildRequest()));
  });

  test.each([
    ['192.0.2.1', '192.0.2.1:8080'],
    ['display.local', 'display.local:8080'],
    ['2001:db8::1', '[2001:db8::1]:8080'],
    ['fe80::1%en0', '[fe80::1]:8080'],
  ])('formats the Host header for %s', (host, expected) => {
    const endpoint = startEndpoint('client', { address: { host, port: 8080 } });
    expect(getWrittenText(endpoint)).toContain(`\r\nHost: ${expected}\r\n`);
  });

  test('accepts a response of exactly 4096 bytes', () => {
    const endpoint = startEndpoint('client');
    endpoint.receiveBytes(buildPaddedHead(buildResponse, 4096));
    expect(endpoint.listener.onOpen).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['status 200', buildResponse({}, 'HTTP/1.1 200 OK')],
    ['status 1010', buildResponse({}, 'HTTP/1.1 1010 Unknown')],
    ['no Upgrade', buildResponse({ Upgrade: null })],
    ['no Connection', buildResponse({ Connection: null })],
    ['no accept value', buildResponse({ 'Sec-WebSocket-Accept': null })],
    ['a wrong accept value', buildResponse({ 'Sec-WebSocket-Accept': SAMPLE_KEY })],
    ['an extension', buildResponse({ 'Sec-WebSocket-Extensions': 'permessage-deflate' })],
    ['a subprotocol', buildResponse({ 'Sec-WebSocket-Protocol': 'chat' })],
    ['4097 bytes', buildPaddedHead(buildResponse, 4097)],
  ])('rejects a response with %s', (_name, response) => {
    const endpoint = startEndpoint('client');
    endpoint.receiveBytes(response);
    expectFailedUpgrade(endpoint);
  });
});
