// The ways in which the server reaches a person.
export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailChannel {
  /** Rejects unless the mail was accepted for delivery. */
  send(mail: Mail): Promise<void>;
}

/** For an operator who wants codes by text message. None ships. @public */
export interface SmsChannel {
  send(phoneNumber: string, text: string): Promise<void>;
}
