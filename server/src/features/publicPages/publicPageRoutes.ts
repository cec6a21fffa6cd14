import type { FastifyReply } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getCurrentTerms, getGymSettings } from '../gym/gymQueries.ts';
import { renderPage } from './renderPage.ts';

const DELETION_TEXT = `In the app, open Profile, then Account, then Delete account. Your account is deleted at once. You can export your data on the same screen first.

Without the app, contact the gym at the details below with your name and member number, and ask for your account to be deleted. The gym checks who you are and deletes it within one month.

Deletion erases your name, contact details, date of birth, photos and messages, and cancels your future bookings. Remaining membership days and credits are lost. Your posts stay under "Former member" unless you ask for their text to be erased too.

Orders and employees' working-time records are kept for as long as the law requires.`;

/** The pages that the app stores require a public address for. */
export function registerPublicPageRoutes(server: Server, { database }: Dependencies): void {
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;

  async function sendPage(reply: FastifyReply, title: string, text: string): Promise<FastifyReply> {
    const html = renderPage(await getGymSettings(database), title, text);
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(html);
  }

  server.get('/terms', options, async (_request, reply) =>
    sendPage(reply, 'Terms', (await getCurrentTerms(database)).termsText),
  );
  server.get('/privacy', options, async (_request, reply) =>
    sendPage(reply, 'Privacy', (await getCurrentTerms(database)).privacyText),
  );
  server.get('/delete-account', options, (_request, reply) => sendPage(reply, 'Delete your account', DELETION_TEXT));
}
