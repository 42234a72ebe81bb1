import { displayIdSchema } from '@domain/link/messages';
import { PROTOCOL_VERSION } from '@domain/link/protocol';
import type { DiscoveredService } from '@domain/ports/discovery';
import type { DiscoveredDisplay } from '@domain/ports/linkTransport';

/** Bounds how long one round of redialling can take. */
const MAX_ADDRESSES_PER_DISPLAY = 4;

/** Groups services by display id: a restarted display's old record can outlive it. */
export function listDiscoveredDisplays(services: DiscoveredService[]): DiscoveredDisplay[] {
  const displays = new Map<string, DiscoveredDisplay>();
  for (const { name, hosts, port, txt } of services) {
    const id = displayIdSchema.safeParse(txt.id).data;
    if (id === undefined || hosts.length === 0) {
      continue;
    }
    // Displays listen on IPv4, but older Android resolves a single address that may be IPv6.
    const ipv4Hosts = hosts.filter(host => !host.includes(':'));
    const addresses = [
      ...(ipv4Hosts.length > 0 ? ipv4Hosts : hosts).map(host => ({ host, port })),
      ...(displays.get(id)?.addresses ?? []),
    ].slice(0, MAX_ADDRESSES_PER_DISPLAY);
    displays.set(id, { id, name, addresses, isCompatible: txt.v === String(PROTOCOL_VERSION) });
  }
  return [...displays.values()];
}
