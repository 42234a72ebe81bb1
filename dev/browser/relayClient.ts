import { createEmitter } from '@data/emitter';

import { RELAY_PATH, type RelayEvent, type RelayRequest } from '../relayProtocol';

/** The page's connection to the relay, and its simulated Wi-Fi switch. */
export class RelayClient {
  readonly events = createEmitter<[RelayEvent]>();
  readonly wifiChanges = createEmitter<[]>();
  isWifiOn = true;
  private readonly webSocket: WebSocket;
  private readonly unsentRequests: RelayRequest[] = [];
  private readonly heldTraffic: (() => void)[] = [];

  constructor(networkName: string) {
    const query = new URLSearchParams({ network: networkName });
    this.webSocket = new WebSocket(`ws://${window.location.host}${RELAY_PATH}?${query}`);
    this.webSocket.onopen = () =>
      this.unsentRequests.splice(0).forEach(request => this.sendRequest(request));
    this.webSocket.onmessage = message => {
      const event = JSON.parse(message.data) as RelayEvent;
      if (event.type === 'result') {
        this.events.emit(event);
      } else {
        this.runOverWifi(() => this.events.emit(event));
      }
    };
  }

  sendRequest(request: RelayRequest): void {
    if (this.webSocket.readyState === WebSocket.CONNECTING) {
      this.unsentRequests.push(request);
    } else {
      this.webSocket.send(JSON.stringify(request));
    }
  }

  /** While Wi-Fi is off, traffic waits without any error, as it does under TCP retransmission. */
  runOverWifi(deliver: () => void): void {
    if (this.isWifiOn) {
      deliver();
    } else {
      this.heldTraffic.push(deliver);
    }
  }

  setWifi(isOn: boolean): void {
    this.isWifiOn = isOn;
    this.heldTraffic.splice(0).forEach(deliver => this.runOverWifi(deliver));
    this.wifiChanges.emit();
  }
}
