import type { NotificationKind } from '@pertinho/shared';
import type { Clock } from '../src/adapters/clock';
import type { PushSender } from '../src/adapters/pushSender';
import type { SmsGateway } from '../src/adapters/smsGateway';

export class FakeClock implements Clock {
  constructor(private nowMs = Date.now()) {}

  getNowMs(): number {
    return this.nowMs;
  }

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
  }
}

export class FakeSmsGateway implements SmsGateway {
  readonly messages: { phone: string; text: string }[] = [];
  isFailing = false;

  async send(phone: string, text: string): Promise<void> {
    if (this.isFailing) throw new Error('FakeSmsGateway.isFailing is true');
    this.messages.push({ phone, text });
  }

  /** Returns the sign-in code of the last message to the E.164 number `phone`. */
  getLastCode(phone: string): string {
    const text = this.messages.findLast((message) => message.phone === phone)?.text;
    const code = text?.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${phone}`);
    return code;
  }
}

export class FakePushSender implements PushSender {
  readonly notifications: {
    userId: string;
    title: string;
    body: string;
    kind?: NotificationKind;
  }[] = [];

  send(userId: string, title: string, body: string, kind?: NotificationKind): void {
    this.notifications.push({ userId, title, body, kind });
  }
}
