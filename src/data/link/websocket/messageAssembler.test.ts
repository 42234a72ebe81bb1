import { serialize } from 'node:v8';

import { OPCODES } from './frame';
import { MessageAssembler } from './messageAssembler';

test('retains no state for empty fragments', () => {
  const assembler = new MessageAssembler();
  assembler.addFrame({ opcode: OPCODES.text, isFinal: false, payload: Uint8Array.of(0x61) });
  const initialStateSize = serialize(assembler).length;

  for (let index = 0; index < 10000; index++) {
    assembler.addFrame({ opcode: OPCODES.continuation, isFinal: false, payload: Uint8Array.of() });
  }

  expect(serialize(assembler).length).toBe(initialStateSize);
});
