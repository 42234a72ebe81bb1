const UNREACHABLE_ADDRESS_PATTERNS = [
  // Unspecified. iOS reports 0.0.0.0 for an interface without an address.
  /^(0\.0\.0\.0|::)$/,
  // Loopback.
  /^(127\.|::1$)/,
  // 192.0.0.0/29, which a phone on an IPv6-only network assigns to itself for 464XLAT.
  /^192\.0\.0\.[0-7]$/,
  // fe80::/10 without a scope id, which connect() requires. iOS never reports the scope.
  /^fe[89ab][\da-f]:[^%]*$/i,
];

/** Returns false for an IP address that no other device can connect to. */
export function isReachableAddress(address: string): boolean {
  return !UNREACHABLE_ADDRESS_PATTERNS.some(pattern => pattern.test(address));
}
