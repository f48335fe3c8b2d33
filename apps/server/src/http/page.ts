import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply } from 'fastify';

const ASSET_PATH = '/page-assets';

/** Markup in which all interpolated text is escaped. */
export interface Html {
  markup: string;
}

/** Template tag that escapes strings, nests `Html` and omits `false`. */
export function html(literals: TemplateStringsArray, ...values: (string | Html | false)[]): Html {
  const fragments = values.map((value) => {
    if (value === false) return '';
    return typeof value === 'string' ? escapeHtml(value) : value.markup;
  });
  return { markup: String.raw({ raw: literals }, ...fragments) };
}

export async function registerPageAssets(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    root: fileURLToPath(new URL('../../public', import.meta.url)),
    prefix: ASSET_PATH,
    decorateReply: false,
  });
}

export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Pet Record Manager</title>
        <link rel="icon" href="${ASSET_PATH}/logo.svg" />
        <link rel="stylesheet" href="${ASSET_PATH}/page.css" />
        <script type="module" src="${ASSET_PATH}/local-dates.js"></script>
      </head>
      <body>
        <header>
          <img src="${ASSET_PATH}/logo.svg" alt="" width="32" height="32" />Pet Record Manager
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
