import escapeHtml from 'escape-html';
import type { GymSettings } from '../gym/gymQueries.ts';

const STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; font: 1.0625rem/1.55 system-ui, sans-serif; background: #f6f6f2; color: #111316; }
  @media (prefers-color-scheme: dark) { body { background: #0b0c0e; color: #f6f7f4; } }
  header { display: inline-block; padding: 0.25rem 0.875rem; border-radius: 1rem; background: #d3f54a; color: #111316; font-weight: 600; }
  h1 { font-size: 2.5rem; line-height: 1.1; text-transform: uppercase; }
  p { white-space: pre-line; overflow-wrap: anywhere; }
  a { color: inherit; }
  footer { margin-top: 3rem; border-top: 1px solid #8886; }
  nav { display: flex; flex-wrap: wrap; gap: 1.5rem; }`;

/** Renders plain `text`, in which a blank line separates paragraphs. */
export function renderPage({ name, address, phone, email }: GymSettings, title: string, text: string): string {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
  const contactLines = [
    escapeHtml(address),
    escapeHtml(phone),
    email && `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`,
  ];

  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)} · ${escapeHtml(name)}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header>${escapeHtml(name)}</header>
  <main><h1>${escapeHtml(title)}</h1>${paragraphs.join('')}</main>
  <footer>
    <p>${contactLines.filter(Boolean).join('\n')}</p>
    <nav><a href="terms">Terms</a><a href="privacy">Privacy</a><a href="delete-account">Delete your account</a></nav>
  </footer>
</body>
</html>`;
}
