// The ways in which the server reaches a person.

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Shown in place of the operator's name, beside the operator's address. */
  fromName?: string;
  /** A POST to it opts the recipient out. */
  unsubscribeUrl?: string;
}

/** Trying again would not help. Any other failure of a channel is a delay. */
export class MailRefusal extends Error {
  constructor(
    readonly status: 'address_refused' | 'server_refused',
    cause: Error
  ) {
    // eslint-disable-next-line words/untranslated -- For the log.
    super('The mail was refused', { cause });
  }
}

export interface MailChannel {
  /** Rejects unless the mail was accepted for delivery. */
  send(mail: Mail): Promise<void>;
  /** Sends nothing, and rejects if no mail at all could be sent just now. */
  check(): Promise<void>;
}

/** Texts to clients who have no e-mail address. None ships. */
export interface SmsChannel {
  /** The number is digits, with a leading plus only if it was typed with one. */
  send(phoneNumber: string, text: string): Promise<void>;
}
