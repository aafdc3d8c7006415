import { createTransport } from 'nodemailer';
import type { Logger } from '../../utils/logger';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const PATIENCE_MS = 15_000;

/** Sends through the operator's own SMTP server. No request waits for it. */
export class Mailer {
  private readonly transport;
  private readonly sending = new Set<Promise<unknown>>();

  constructor(
    url: string,
    from: string,
    private readonly logger: Logger
  ) {
    const timeouts = { connectionTimeout: PATIENCE_MS, greetingTimeout: PATIENCE_MS, socketTimeout: PATIENCE_MS };
    this.transport = createTransport({ url, ...timeouts }, { from });
  }

  sendLater(compose: () => Promise<Mail | undefined>): void {
    const task: Promise<unknown> = compose()
      .then(mail => mail && this.transport.sendMail(mail))
      // Only the codes, since a mail server's words often quote the recipient.
      .catch(({ code, responseCode }) => this.logger.error({ code, smtp_status: responseCode }, 'a mail could not be sent'))
      .finally(() => this.sending.delete(task));
    this.sending.add(task);
  }

  async finish(): Promise<void> {
    await Promise.all(this.sending);
  }
}
