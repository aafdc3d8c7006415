import { randomUUID } from 'node:crypto';
import type { PushSender } from '../../server/services/push/PushSender';
import { eventually } from '../support/eventually';

export interface Device {
  userId: string;
  /** The banners that have arrived. */
  received(): { kind: string; target_id: string }[];
}

export interface PushTrial {
  sender(): PushSender;
  /** A new user with a device that can be reached. */
  newDevice(): Promise<Device>;
}

/** What Outgrown relies on to show a banner. Call it in a test file for any new sender. */
export function describePushSender(name: string, { sender, newDevice }: PushTrial) {
  async function send(userId: string) {
    const item = { id: randomUUID(), kind: 'offer' as const, target_id: randomUUID(), title: 'New offer', body: '$20 for Blue sneakers' };
    await sender().send(userId, item.kind, item.target_id, {
      ...item,
      user_id: userId,
      read: false,
      created_at: new Date().toISOString(),
    });
    return { kind: item.kind, target_id: item.target_id };
  }

  describe(`${name} as a PushSender`, () => {
    test('delivers the kind and the target once, to that user alone', async () => {
      const [ann, bob] = [await newDevice(), await newDevice()];
      const [forAnn, forBob] = [await send(ann.userId), await send(bob.userId)];
      await eventually(() => expect([ann.received(), bob.received()]).toMatchObject([[forAnn], [forBob]]));
    });

    test('treats a user with no device as normal', async () => {
      await expect(send(randomUUID())).resolves.toBeDefined();
    });

    test('accepts the same device token twice', async () => {
      await sender().register('device-token');
      await expect(sender().register('device-token')).resolves.toBeUndefined();
    });
  });
}
