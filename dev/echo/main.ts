import { LOOPBACK_HOST } from '../node/nodeSockets';
import { startEchoServer } from './echoServer';

const DEFAULT_PORT = 9001;

startEchoServer(Number(process.env.PORT || DEFAULT_PORT)).then(server => {
  console.log(`WebSocket echo server listening on ws://${LOOPBACK_HOST}:${server.port}`);
});
