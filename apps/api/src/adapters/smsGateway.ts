export interface SmsGateway {
  /** Sends `text` to the E.164 number `phone`. Rejects if the gateway does not accept it. */
  send(phone: string, text: string): Promise<void>;
}
