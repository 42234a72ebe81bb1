/**
 * Packages that may reference fetch, XMLHttpRequest or WebSocket, each with the reason that it
 * sends no request. Read a package's source before adding it.
 */
export const NETWORK_ALLOW_LIST: Record<string, string> = {
  '@react-native-community/netinfo':
    'Fetches only for its reachability probe, which src/data/native/networkMonitor.ts disables.',
  papaparse: 'Sends requests only for the `download` option of parse. The app only writes CSV.',
  'react-hook-form': 'Fetches only for <Form action>, which the app does not render.',
  'react-native': 'Exports the fetch polyfill without calling it.',
  'react-native-svg': 'Fetches only for SvgUri and its variants, which the app does not render.',
  'react-native-worklets': 'Defines XMLHttpRequest on worklet runtimes without calling it.',
  'whatwg-fetch': "Implements React Native's fetch polyfill on XMLHttpRequest.",
};
