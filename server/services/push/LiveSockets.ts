import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type Socket } from 'socket.io';
import type { LiveEvents } from '@outgrown/rules/api/inbox';
import type { ListeningPool } from '../../database/ListeningPool';
import type { Logger } from '../../utils/logger';
import { digest } from '../../utils/secrets';
import type { Sessions } from '../accounts/Sessions';

type Delivery = [userId: string, event: keyof LiveEvents, payload: unknown];

const SESSIONS_A_QUERY = 1000;
const GATHER_MS = 10;

/** Socket.IO. A socket's rooms, its user's id and its session's hash, come from its token alone; clients send nothing. */
export class LiveSockets {
  private io: Server | undefined;
  private outbox: Delivery[] = [];

  constructor(
    private readonly sessions: Sessions,
    private readonly pool: ListeningPool | undefined,
    private readonly logger: Logger
  ) {
    sessions.onEnd(hashes => this.io?.in(hashes).disconnectSockets(true));
  }

  attach(server: HttpServer): void {
    // The app asks for WebSocket alone, which needs no sticky sessions. Other clients start with long polling by default.
    const io = new Server(server, { serveClient: false, maxHttpBufferSize: 4096 });
    if (this.pool) {
      io.adapter(
        createAdapter(this.pool.forAdapter, {
          errorHandler: err => this.logger.warn({ err }, 'live events between servers were interrupted'),
        })
      );
    }
    io.use((socket, next) => {
      this.admit(socket).then(
        admitted => next(admitted ? undefined : new Error('signed_out')),
        () => next(new Error('unavailable'))
      );
    });
    io.on('deliver', (deliveries: Delivery[]) => this.deliverHere(deliveries));
    this.io = io;
  }

  /** Events that are close together travel to the other servers as one message, since each message costs a query. */
  emit<E extends keyof LiveEvents>(userId: string, event: E, payload: Parameters<LiveEvents[E]>[0]): void {
    if (this.outbox.push([userId, event, payload]) > 1) return;
    setTimeout(() => {
      const deliveries = this.outbox.splice(0);
      this.deliverHere(deliveries);
      if (this.pool) this.io?.serverSideEmit('deliver', deliveries);
    }, GATHER_MS);
  }

  /** Catches what `onEnd` cannot: a session that expired, or ended while its socket connected or the servers were out of touch. */
  async dropEnded(): Promise<void> {
    const hashes = [...(this.io?.sockets.sockets.values() ?? [])].map(socket => socket.data.session as string);
    while (hashes.length > 0) {
      const ended = await this.sessions.endedAmong(hashes.splice(0, SESSIONS_A_QUERY));
      if (ended.length > 0) this.io?.local.in(ended).disconnectSockets(true);
    }
  }

  /** Closes the transports and not the sockets, so that clients connect again by themselves. */
  async close(): Promise<void> {
    const { io } = this;
    this.io = undefined;
    io?.engine.close();
    await io?.sockets.adapter.close();
    this.pool?.close();
  }

  private async admit(socket: Socket): Promise<boolean> {
    const { token } = socket.handshake.auth;
    const userId = typeof token === 'string' && (await this.sessions.authenticate(token));
    if (!userId) return false;
    socket.data.session = digest(token);
    await socket.join([userId, socket.data.session]);
    return true;
  }

  private deliverHere(deliveries: Delivery[]): void {
    for (const [userId, event, payload] of deliveries) {
      if (this.io?.sockets.adapter.rooms.has(userId)) this.io.local.to(userId).emit(event, payload);
    }
  }
}
