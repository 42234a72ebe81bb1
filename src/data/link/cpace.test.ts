import { decodeHex, encodeHex } from '@domain/text/bytes';

import { startCpace } from './cpace';

// From draft-irtf-cfrg-cpace (Abdalla, Haase, Hesse), test vectors for ristretto255 with SHA-512.
const VECTOR = {
  PRS: '50617373776f7264',
  CI: '0b415f696e69746961746f720b425f726573706f6e646572',
  sid: '7e4b4791d6a8ef019b936c79fb7f2c57',
  ya: 'da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08',
  ADa: '414461',
  Ya: 'd6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157',
  yb: 'd2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d',
  ADb: '414462',
  Yb: '3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258',
  ISK_IR:
    'b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447',
};
const INVALID_SHARES = [
  '2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c',
  '0000000000000000000000000000000000000000000000000000000000000000',
];

function startExchange(role, scalarHex) {
  return startCpace({
    role,
    password: decodeHex(VECTOR.PRS),
    channelId: decodeHex(VECTOR.CI),
    sid: decodeHex(VECTOR.sid),
    initiatorData: decodeHex(VECTOR.ADa),
    responderData: decodeHex(VECTOR.ADb),
    scalarBytes: decodeHex(scalarHex),
  });
}

describe.each([
  ['initiator', VECTOR.ya, VECTOR.Ya, VECTOR.Yb],
  ['responder', VECTOR.yb, VECTOR.Yb, VECTOR.Ya],
])('the %s', (role, scalarHex, expectedShare, peerShare) => {
  it('computes the published share', () => {
    expect(encodeHex(startExchange(role, scalarHex).share)).toBe(expectedShare);
  });

  it('derives the published key', () => {
    expect(encodeHex(startExchange(role, scalarHex).deriveSharedKey(decodeHex(peerShare)))).toBe(
      VECTOR.ISK_IR,
    );
  });

  it.each(INVALID_SHARES)('rejects the invalid share %s', invalidShare => {
    expect(startExchange(role, scalarHex).deriveSharedKey(decodeHex(invalidShare))).toBeNull();
  });
});
