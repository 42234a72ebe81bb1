import {
  MAX_UNAUTHENTICATED_SOCKETS,
  MAX_UNAUTHENTICATED_SOCKETS_PER_HOST,
} from '@domain/link/protocol';

/**
 * Returns which of the unauthenticated `sockets`, given oldest first, must close to make room for
 * one from `newHost`. A controller opens only one, so hosts with several go first.
 */
export function findSocketToEvict<Socket extends { remoteHost: string }>(
  sockets: Socket[],
  newHost: string,
  controllerHost: string | null,
): Socket | undefined {
  const listHostSockets = (host: string): Socket[] =>
    sockets.filter(socket => socket.remoteHost === host);
  const newHostSockets = listHostSockets(newHost);
  if (
    sockets.length < MAX_UNAUTHENTICATED_SOCKETS &&
    newHostSockets.length < MAX_UNAUTHENTICATED_SOCKETS_PER_HOST
  ) {
    return undefined;
  }
  return (
    newHostSockets[0] ??
    sockets.find(socket => listHostSockets(socket.remoteHost).length > 1) ??
    sockets.find(socket => socket.remoteHost !== controllerHost)
  );
}
