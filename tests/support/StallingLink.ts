import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A network path to a test's database that can go silent, as in a failover: its connections stay open and carry nothing. */
export class StallingLink {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ allowHalfOpen: true }, client => this.carry(this.keep(client)));
  private target!: URL;
  private stalled = false;

  /** Gives the address that leads to `url` through the link. */
  async open(url: string) {
    this.target = new URL(url);
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return Object.assign(new URL(url), { port: (this.server.address() as AddressInfo).port }).href;
  }

  stall() {
    this.stalled = true;
    this.sockets.forEach(socket => socket.unpipe().pause());
  }

  /** The stalled connections stay silent for good. */
  admitNew() {
    this.stalled = false;
  }

  async close() {
    this.sockets.forEach(socket => socket.destroy());
    await once(this.server.close(), 'close');
  }

  private carry(client: Socket) {
    if (!this.stalled) client.pipe(this.keep(connect(Number(this.target.port), this.target.hostname))).pipe(client);
  }

  private keep(socket: Socket) {
    this.sockets.add(socket);
    return socket.on('error', () => undefined);
  }
}
