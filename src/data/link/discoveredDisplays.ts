import { rankHosts } from '@domain/link/address';
import { displayIdSchema } from '@domain/link/handshakeMessages';
import { MIN_PROTOCOL_VERSION, PROTOCOL_VERSION } from '@domain/link/protocol';
import type { Advertisement, DiscoveredService } from '@domain/ports/discovery';
import type { DiscoveredDisplay, DisplayListing } from '@domain/ports/linkTransport';

/** Bounds how long one attempt to pair can take. */
const MAX_ADDRESSES_PER_DISPLAY = 4;

export function createAdvertisement(
  { id, name, isInUse }: DisplayListing,
  port: number,
): Advertisement {
  const txt = {
    v: String(MIN_PROTOCOL_VERSION),
    vmax: String(PROTOCOL_VERSION),
    id,
    busy: isInUse ? '1' : '0',
  };
  return { name, port, txt };
}

/** Anyone can advertise a display's id, so records that share one stay separate entries. */
export function listDiscoveredDisplays(services: DiscoveredService[]): DiscoveredDisplay[] {
  return services.flatMap(({ name, hosts, port, txt }) => {
    const id = displayIdSchema.safeParse(txt.id).data;
    if (id === undefined || hosts.length === 0) {
      return [];
    }
    return {
      id,
      name,
      addresses: rankHosts(hosts)
        .slice(0, MAX_ADDRESSES_PER_DISPLAY)
        .map(host => ({ host, port })),
      isInUse: txt.busy === '1',
      isCompatible:
        Number(txt.v) <= PROTOCOL_VERSION && PROTOCOL_VERSION <= Number(txt.vmax ?? txt.v),
    };
  });
}
