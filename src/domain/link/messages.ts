export { displayIdSchema } from './handshakeMessages';
