import { FakeSmsGateway } from '@pertinho/api/test/fakes';
import { formatPhone } from '@pertinho/shared';

export class LoggingSmsGateway extends FakeSmsGateway {
  constructor(private readonly logMessage: (message: string) => void) {
    super();
  }

  override async send(phone: string, text: string): Promise<void> {
    await super.send(phone, text);
    this.logMessage(`[sms] ${formatPhone(phone)}: ${text}`);
  }
}
