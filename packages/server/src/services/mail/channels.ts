// The ways in which the server reaches a person.
export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Trying again would not help. Any other failure of a channel is a delay. */
export class MailRefusal extends Error {
  constructor(
    readonly status: 'address_refused' | 'server_refused',
    cause: Error
  ) {
    super('The mail was refused', { cause });
  }
}

export interface MailChannel {
  /** Rejects unless the mail was accepted for delivery. */
  send(mail: Mail): Promise<void>;
  /** Sends nothing, and rejects if no mail at all could be sent just now. */
  check(): Promise<void>;
}

/** For an operator who wants codes by text message. None ships. @public */
export interface SmsChannel {
  send(phoneNumber: string, text: string): Promise<void>;
}
