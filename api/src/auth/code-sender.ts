import { Refusal } from '@pacemark/domain/refusal';
import { createTransport } from 'nodemailer';

export interface CodeSender {
  channel: 'mail' | 'console';
  send(email: string, code: string): Promise<void>;
}

export const consoleCodeSender: CodeSender = {
  channel: 'console',
  send(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};

/** Well within the 15 seconds that the app waits. */
const SMTP_TIMEOUT_MS = 10_000;

export function mailCodeSender(url: string, from: string): CodeSender {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    channel: 'mail',
    async send(email, code) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: email },
          subject: `${code} is your Pacemark sign-in code`,
          text: `Your Pacemark sign-in code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this message.\n`,
        });
      } catch (error) {
        console.error(`Could not mail a sign-in code: ${String(error)}`);
        throw new Refusal(503, 'The code could not be mailed. Try again in a moment.');
      }
    },
  };
}
