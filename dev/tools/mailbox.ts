import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  link: string | undefined;
}

export interface Mailbox {
  mails: ReceivedMail[];
  close: () => void;
}

/** An SMTP server on loopback that keeps each mail in memory and logs its link. */
export async function startMailbox(
  port: number,
  writeLog: (line: string) => void,
): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const { subject = '', text = '' } = await simpleParser(stream);
      const link = text.match(/https?:\/\/\S+/)?.[0];
      for (const { address } of session.envelope.rcptTo) {
        mails.push({ to: address, subject, text, link });
        writeLog(`[mail] To ${address}: ${subject} ${link ?? ''}`);
      }
      acknowledge();
    },
  });
  server.on('error', (error) => writeLog(`[mail] ${error.message}`));
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  return { mails, close: () => server.close() };
}
