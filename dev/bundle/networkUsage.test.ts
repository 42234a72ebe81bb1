import { findNetworkApiNames, findNetworkUsages } from './networkUsage';

describe('findNetworkApiNames', () => {
  it.each([
    ['fetch(url);', 'fetch'],
    ['var send = fetch;', 'fetch'],
    ['new XMLHttpRequest();', 'XMLHttpRequest'],
    ['(function (global) { new global.WebSocket(url); })();', 'WebSocket'],
    ['globalThis["fetch"](url);', 'fetch'],
  ])('detects the reference in %s', (code, expectedName) => {
    expect(findNetworkApiNames(code)).toEqual([expectedName]);
  });

  it.each([
    'NetInfo.fetch();',
    'function fetch() {} fetch();',
    'var header = "Sec-WebSocket-Key";',
    '// fetch(url)',
  ])('ignores %s', code => {
    expect(findNetworkApiNames(code)).toEqual([]);
  });
});

describe('findNetworkUsages', () => {
  it.each([
    ['node_modules/whatwg-fetch/index.js', true],
    ['node_modules/unreviewed-package/index.js', false],
    ['src/state/store.ts', false],
  ])('reports %s with isAllowed %s', (modulePath, isAllowed) => {
    expect(findNetworkUsages([{ path: modulePath, code: 'fetch(url);' }])).toEqual([
      { modulePath, apiNames: ['fetch'], isAllowed },
    ]);
  });
});
