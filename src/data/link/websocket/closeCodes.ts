/** RFC 6455, section 7.4.1. */
export const CLOSE_CODES = {
  normal: 1000,
  protocolError: 1002,
  invalidPayload: 1007,
  policyViolation: 1008,
  messageTooBig: 1009,
} as const;

/** Whether `code` may appear in a close frame. 1012 to 1014 are later IANA registrations. */
export function isValidCloseCode(code: number): boolean {
  return (
    (code >= 1000 && code <= 1003) ||
    (code >= 1007 && code <= 1014) ||
    (code >= 3000 && code <= 4999)
  );
}
