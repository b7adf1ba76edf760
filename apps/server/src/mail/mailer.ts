export interface Mail {
  to: string;
  subject: string;
  /** Mail has no HTML part, so a name in it is always shown as text. */
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}
