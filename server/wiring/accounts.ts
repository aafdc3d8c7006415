import path from 'node:path';
import { ListeningPool } from '../database/ListeningPool';
import { AccountRepository } from '../repositories/AccountRepository';
import { AddressRepository } from '../repositories/AddressRepository';
import { IdentityRepository } from '../repositories/IdentityRepository';
import { InboxRepository } from '../repositories/InboxRepository';
import { PhotoRepository } from '../repositories/PhotoRepository';
import { SaveRepository } from '../repositories/SaveRepository';
import { SessionRepository } from '../repositories/SessionRepository';
import { SizeAlertRepository } from '../repositories/SizeAlertRepository';
import { ThrottleRepository } from '../repositories/ThrottleRepository';
import { Accounts } from '../services/accounts/Accounts';
import { AddressBook } from '../services/accounts/AddressBook';
import { Credentials } from '../services/accounts/Credentials';
import { PasswordReset } from '../services/accounts/PasswordReset';
import { Passwords } from '../services/accounts/Passwords';
import { Sessions } from '../services/accounts/Sessions';
import { SignIn } from '../services/accounts/SignIn';
import { Throttle } from '../services/accounts/Throttle';
import { SavedPairs } from '../services/alerts/SavedPairs';
import { SizeAlerts } from '../services/alerts/SizeAlerts';
import { SizeMatching } from '../services/alerts/SizeMatching';
import { Inbox } from '../services/inbox/Inbox';
import { Notifier } from '../services/inbox/Notifier';
import { Mailer } from '../services/mail/Mailer';
import { PhotoEncoder } from '../services/media/PhotoEncoder';
import { PhotoFiles } from '../services/media/PhotoFiles';
import { PhotoLibrary } from '../services/media/PhotoLibrary';
import { LiveSockets } from '../services/push/LiveSockets';
import { SocketPushSender } from '../services/push/SocketPushSender';
import { LinkPreviews } from '../services/sharing/LinkPreviews';
import type { Core } from './Core';

export interface AccountServices {
  sessions: Sessions;
  credentials: Credentials;
  signIn: SignIn;
  passwordReset: PasswordReset;
  accounts: Accounts;
  addresses: AddressBook;
  photos: PhotoLibrary;
  sockets: LiveSockets;
  notifier: Notifier;
  inbox: Inbox;
  sizeAlerts: SizeAlerts;
  sizeMatching: SizeMatching;
  savedPairs: SavedPairs;
  linkPreviews: LinkPreviews;
}

export function wireAccounts({ database, clock, settings, logger, background, overrides, onStop }: Core): AccountServices {
  const { publicUrl, smtpUrl, expoRedirectUri } = settings;
  const identities = new IdentityRepository(database);
  const sessionStore = new SessionRepository(database);
  const throttleStore = new ThrottleRepository(database);
  const inboxStore = new InboxRepository(database);
  const saveStore = new SaveRepository(database);
  const alertStore = new SizeAlertRepository(database);

  const sessions = new Sessions(database, sessionStore, clock);
  const sockets = new LiveSockets(sessions, database.postgresPool && new ListeningPool(database.postgresPool), logger);
  const localPush = new SocketPushSender(sockets);
  const push = overrides.push?.(localPush) ?? localPush;
  const notifier = new Notifier(database, inboxStore, push, sockets, clock);
  const sizeMatching = new SizeMatching(database, alertStore, notifier);

  const files = new PhotoFiles(settings.photoDir, path.join(settings.dataDir, 'uploads'));
  const photos = new PhotoLibrary(database, new PhotoRepository(database), files, new PhotoEncoder(), clock);
  const accounts = new Accounts(database, new AccountRepository(database), photos, push, clock);

  const passwords = new Passwords();
  const throttle = new Throttle(throttleStore, clock);
  const mailFrom = settings.mailFrom ?? `Outgrown <no-reply@${new URL(publicUrl).hostname}>`;
  const mailer = smtpUrl ? new Mailer(smtpUrl, mailFrom, logger) : undefined;
  const returnAddresses = ['outgrown://signed-in', `${publicUrl}/app/signed-in`, ...(expoRedirectUri ? [expoRedirectUri] : [])];

  background.add('size alerts', () => sizeMatching.run());
  background.add('ended sockets', () => sockets.dropEnded(), { everySeconds: 10 });
  background.add('unattached photos', () => photos.cleanUp(), { everySeconds: 600 });
  background.add(
    'expired sign-ins',
    async () => {
      for (const store of [identities, sessionStore, throttleStore]) await store.removeExpired(clock.now());
    },
    { everySeconds: 600 }
  );
  onStop(() => Promise.all([sizeMatching.finish(), mailer?.finish()]));

  return {
    sessions,
    credentials: new Credentials(identities, passwords, throttle, clock, settings.rateLimitFactor),
    signIn: new SignIn(database, identities, accounts, sessions, clock, returnAddresses),
    passwordReset: new PasswordReset(database, identities, passwords, accounts, sessions, throttle, mailer, clock, publicUrl),
    accounts,
    addresses: new AddressBook(new AddressRepository(database), accounts, clock),
    photos,
    sockets,
    notifier,
    inbox: new Inbox(inboxStore),
    sizeAlerts: new SizeAlerts(alertStore, accounts, clock),
    sizeMatching,
    savedPairs: new SavedPairs(database, saveStore, accounts, clock),
    linkPreviews: new LinkPreviews(saveStore, publicUrl),
  };
}
