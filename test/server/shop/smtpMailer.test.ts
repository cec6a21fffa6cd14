import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createSmtpMailer } from '@gym/server/adapters/smtpMailer';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

const MAIL = {
  to: 'marta@example.com',
  senderName: 'Test Gym',
  subject: 'Order confirmation #1001',
  text: 'Thank you.',
};

async function startMailer(serverOptions = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
    ...serverOptions,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return {
    mailer: createSmtpMailer(`smtp://127.0.0.1:${smtpServer.server.address().port}`, 'gym@example.com'),
    messages,
  };
}

test('delivers a mail with its sender, subject and text', async () => {
  const { mailer, messages } = await startMailer();

  await mailer.sendMail(MAIL);

  expect(messages).toMatchObject([{ recipients: ['marta@example.com'] }]);
  expect(messages[0].source.split('\r\n')).toEqual(
    expect.arrayContaining(['From: Test Gym <gym@example.com>', 'Subject: Order confirmation #1001', 'Thank you.']),
  );
});

test('keeps a line break in the subject from starting a header', async () => {
  const { mailer, messages } = await startMailer();

  await mailer.sendMail({ ...MAIL, subject: 'Order\r\nBcc: other@example.com' });

  expect(messages[0].source).not.toMatch(/^Bcc:/m);
});

test('rejects when the server refuses the recipient', async () => {
  const { mailer } = await startMailer({ onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')) });

  await expect(mailer.sendMail(MAIL)).rejects.toThrow('No such mailbox');
});
