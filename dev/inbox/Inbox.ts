import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from '../utils/http';
import { waitUntil } from '../utils/waitUntil';

/** The value for `OTP_RECIPIENT_TEMPLATE`: the mobile number is the local part. */
export const RECIPIENT_TEMPLATE = '{mobile}@sms.bohni.example';

const OTP_PATTERN = /\b\d{6}\b/;
const CLOSE_TIMEOUT_MS = 100;

export interface InboxMessage {
  /** Increases with each message. */
  id: number;
  mobile: string;
  text: string;
  /** Null for a notice that carries no code. */
  otp: string | null;
  receivedAt: string;
}

/** An SMTP server that stands in for the operator's mail-to-SMS gateway. */
export class Inbox {
  private messages: InboxMessage[] = [];
  private nextMessageId = 1;
  private readonly lastReadIdByMobile = new Map<string, number>();
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => this.storeMessage(recipients, source))
        .then(() => callback(), callback);
    },
  });

  constructor() {
    // A client that drops its connection must not end the process.
    this.smtpServer.on('error', (error) => {
      console.error(`Inbox: ${error.message}`);
    });
  }

  /** Starts listening and returns the value for `SMTP_URL`. */
  async start(port = 0): Promise<string> {
    const boundPort = await listenOnLoopback(this.smtpServer.server, port);
    return `smtp://${LOOPBACK_HOST}:${boundPort}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }

  /** Returns the messages to `mobile`, or to anyone, newest first. */
  listMessages(mobile?: string): InboxMessage[] {
    return this.messages
      .filter((message) => mobile === undefined || message.mobile === mobile)
      .reverse();
  }

  clearMessages(): void {
    this.messages = [];
  }

  /** Waits for a code to `mobile` that no earlier call returned, and returns the newest. */
  readOtp(mobile: string): Promise<string> {
    return waitUntil(`a new OTP for ${mobile} arrives`, () => {
      const lastReadId = this.lastReadIdByMobile.get(mobile) ?? 0;
      const message = this.listMessages(mobile).find(
        ({ id, otp }) => otp !== null && id > lastReadId
      );
      if (message) {
        this.lastReadIdByMobile.set(mobile, message.id);
      }
      return message?.otp ?? undefined;
    });
  }

  private async storeMessage(
    recipients: string[],
    source: Buffer
  ): Promise<void> {
    const { text = '' } = await PostalMime.parse(source);
    for (const recipient of recipients) {
      this.messages.push({
        id: this.nextMessageId++,
        mobile: recipient.replace(/@.*/, ''),
        text: text.trim(),
        otp: OTP_PATTERN.exec(text)?.[0] ?? null,
        receivedAt: new Date().toISOString(),
      });
    }
  }
}
