import { Receiver } from 'ws';

/** Records every write on the virtual network, and decodes the WebSocket messages with `ws`. */
export function captureTraffic(network) {
  const writes = [];
  network.traffic.subscribe((bytes, socket) => {
    const write = { bytes: Buffer.from(bytes), socket, payload: null };
    const isUpgrade = /^(GET|HTTP)/.test(write.bytes.toString('latin1', 0, 4));
    if (!isUpgrade) {
      const isMasked = bytes[1] >= 0x80;
      const receiver = new Receiver({ isServer: isMasked });
      receiver.on('message', payload => (write.payload = payload));
      receiver.write(Buffer.from(bytes));
    }
    writes.push(write);
  });
  return writes;
}
