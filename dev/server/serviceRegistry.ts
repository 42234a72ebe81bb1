import { createEmitter } from '@data/emitter';
import type { Advertisement, DiscoveredService } from '@domain/ports/discovery';
import type { Unsubscribe } from '@domain/ports/subscription';

/** A list that stands in for mDNS. Like a responder, it renames a service whose name is taken. */
export class ServiceRegistry {
  private readonly services = new Set<DiscoveredService>();
  private readonly changes = createEmitter<[DiscoveredService[]]>();

  addService(advertisement: Advertisement, host: string): Unsubscribe {
    const takenNames = [...this.services].map(({ name }) => name);
    let name = advertisement.name;
    for (let suffix = 2; takenNames.includes(name); suffix++) {
      name = `${advertisement.name} (${suffix})`;
    }
    const service = { ...advertisement, name, hosts: [host] };
    this.services.add(service);
    this.notifyListeners();
    return () => {
      this.services.delete(service);
      this.notifyListeners();
    };
  }

  subscribe(listener: (services: DiscoveredService[]) => void): Unsubscribe {
    const unsubscribe = this.changes.subscribe(listener);
    listener([...this.services]);
    return unsubscribe;
  }

  private notifyListeners(): void {
    this.changes.emit([...this.services]);
  }
}
