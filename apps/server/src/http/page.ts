import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import { html, type Html } from '@pet-records/domain/formatting/html';
import type { Language } from '@pet-records/domain/messages/languages';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { loadMessageFormatter } from './language';

export interface Page {
  language: Language;
  title: string;
  content: Html;
}

const ASSET_PATH = '/page-assets';

export async function registerPageAssets(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    root: fileURLToPath(new URL('../../public', import.meta.url)),
    prefix: ASSET_PATH,
    decorateReply: false,
  });
}

export async function sendPage(
  reply: FastifyReply,
  { language, title, content }: Page,
): Promise<FastifyReply> {
  const formatMessage = await loadMessageFormatter(language);
  const appName = formatMessage('common.appName');
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · ${appName}</title>
        <link rel="icon" href="${ASSET_PATH}/logo.svg" />
        <link rel="stylesheet" href="${ASSET_PATH}/page.css" />
        <script type="module" src="${ASSET_PATH}/local-dates.js"></script>
      </head>
      <body>
        <header>
          <img src="${ASSET_PATH}/logo.svg" alt="" width="32" height="32" />${appName}
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
