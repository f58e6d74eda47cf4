import type { NetworkMonitor } from '@/platform/NetworkMonitor';

const CONNECTION_EVENTS = ['online', 'offline'];

export class BrowserNetworkMonitor implements NetworkMonitor {
  constructor(private readonly browserWindow: EventTarget & { navigator: { onLine: boolean } }) {}

  subscribe(listener: (isOnline: boolean) => void): () => void {
    const reportState = (): void => listener(this.browserWindow.navigator.onLine);
    CONNECTION_EVENTS.forEach(type => this.browserWindow.addEventListener(type, reportState));
    reportState();
    return () =>
      CONNECTION_EVENTS.forEach(type => this.browserWindow.removeEventListener(type, reportState));
  }
}
