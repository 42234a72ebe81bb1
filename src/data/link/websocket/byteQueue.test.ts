import { ByteQueue } from './byteQueue';

test('reads bytes in order across appends', () => {
  const queue = new ByteQueue();
  queue.append(Uint8Array.of(1, 2));
  queue.append(Uint8Array.of(3, 4));
  expect(queue.read(3)).toEqual(Uint8Array.of(1, 2, 3));
  expect(queue.peek()).toEqual(Uint8Array.of(4));
});

test('does not overwrite a view that was read', () => {
  const queue = new ByteQueue();
  queue.append(Uint8Array.of(1, 2, 3));
  const view = queue.read(2);
  queue.append(Uint8Array.of(4, 5));
  expect(view).toEqual(Uint8Array.of(1, 2));
});

test('releases its buffer when it is drained', () => {
  const queue = new ByteQueue();
  queue.append(new Uint8Array(1024));
  queue.read(1024);
  expect(queue.peek().buffer.byteLength).toBe(0);
});

test('allocates linearly for 16 MB in small chunks', () => {
  const totalByteCount = 16 * 1024 * 1024;
  const chunk = new Uint8Array(1000);
  const queue = new ByteQueue();
  let allocatedByteCount = 0;

  while (queue.length < totalByteCount) {
    const previousBuffer = queue.peek().buffer;
    queue.append(chunk);
    const { buffer } = queue.peek();
    allocatedByteCount += buffer === previousBuffer ? 0 : buffer.byteLength;
  }

  expect(allocatedByteCount).toBeLessThan(4 * totalByteCount);
});

test('does not grow when it is read continuously but never drained', () => {
  const queue = new ByteQueue();
  queue.append(new Uint8Array(1));
  for (let iteration = 0; iteration < 1000; iteration++) {
    queue.append(new Uint8Array(100));
    queue.read(100);
  }
  expect(queue.peek().buffer.byteLength).toBeLessThan(256);
});
