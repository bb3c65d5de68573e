import { FakeSmsGateway } from '@pertinho/api/test/fakes';
import { formatPhone } from '@pertinho/shared';

export class LoggingSmsGateway extends FakeSmsGateway {
  private isLogging = false;

  /** Discards the messages that seeding caused, and prints each later one. */
  startLogging(): void {
    this.messages.length = 0;
    this.isLogging = true;
  }

  override async send(phone: string, text: string): Promise<void> {
    await super.send(phone, text);
    if (this.isLogging) console.log(`[sms] ${formatPhone(phone)}: ${text}`);
  }
}
