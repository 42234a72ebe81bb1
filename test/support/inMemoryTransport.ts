import { createEmitter } from '@data/emitter';

const PORT = 1;

/** Returns two LinkTransports that reach each other within one process, without sockets. */
export function createInMemoryTransports() {
  const endpoints = [0, 1].map(() => ({
    messages: createEmitter(),
    statuses: createEmitter(),
    advertisedDisplay: null,
  }));
  const advertisementChanges = createEmitter();
  const openConnectionIds = new Set();
  let nextConnectionId = 1;

  function createTransport(local, remote) {
    function setAdvertisedDisplay(display) {
      local.advertisedDisplay = display;
      advertisementChanges.emit();
    }

    return {
      onMessage: local.messages.subscribe,
      onStatus: local.statuses.subscribe,
      markAuthenticated: () => {},
      listen: async () => PORT,
      stopListening: () => {},
      advertise(listing, port) {
        setAdvertisedDisplay({
          ...listing,
          addresses: [{ host: listing.name, port }],
          isCompatible: true,
        });
        return () => setAdvertisedDisplay(null);
      },
      discover({ onDisplays }) {
        const reportDisplays = () => onDisplays([remote.advertisedDisplay].filter(Boolean));
        reportDisplays();
        return advertisementChanges.subscribe(reportDisplays);
      },
      connect() {
        const connectionId = nextConnectionId++;
        queueMicrotask(() => {
          if (remote.advertisedDisplay) {
            openConnectionIds.add(connectionId);
            remote.statuses.emit({ type: 'accepted', connectionId });
          }
          local.statuses.emit({
            type: remote.advertisedDisplay ? 'connected' : 'closed',
            connectionId,
          });
        });
        return connectionId;
      },
      send(message, connectionId) {
        if (openConnectionIds.has(connectionId)) {
          queueMicrotask(() => remote.messages.emit(message, connectionId));
        }
      },
      close(connectionId) {
        if (openConnectionIds.delete(connectionId)) {
          local.statuses.emit({ type: 'closed', connectionId });
          queueMicrotask(() => remote.statuses.emit({ type: 'closed', connectionId }));
        }
      },
    };
  }

  return [createTransport(endpoints[0], endpoints[1]), createTransport(endpoints[1], endpoints[0])];
}
