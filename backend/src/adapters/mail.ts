import { createTransport } from 'nodemailer';

import { isLoopback } from '../config/settings';

const TIMEOUT_MS = 10_000;

export interface Mail {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMail({ url, from }: { url: string; from: string }): Mail {
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(url),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch(hideAnswerText);
    },
  };
}

/** A mail server's refusal quotes the member's address, which must not reach the log. */
function hideAnswerText(error: Error & { responseCode?: number }): never {
  throw error.responseCode ? new Error(`The mail server answered ${error.responseCode}`) : error;
}
