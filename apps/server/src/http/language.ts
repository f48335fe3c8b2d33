import { loadCatalog } from '@pet-records/domain/messages/catalogs';
import {
  type Language,
  LANGUAGES,
  negotiateLanguage,
} from '@pet-records/domain/messages/languages';
import {
  createMessageFormatter,
  type MessageFormatter,
} from '@pet-records/domain/messages/message-formatter';
import { memoizeByValue } from '@pet-records/domain/utilities/memoize';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import * as v from 'valibot';

const languageQuerySchema = v.object({ lang: v.picklist(LANGUAGES) });

/** A page's URL has the app's language as `lang`, since the browser that opens it may use another. */
export function getRequestLanguage(request: FastifyRequest): Language {
  if (v.is(languageQuerySchema, request.query)) return request.query.lang;
  return negotiateLanguage(new Negotiator(request).languages());
}

export const loadMessageFormatter = memoizeByValue(
  async (language: Language): Promise<MessageFormatter> =>
    createMessageFormatter(await loadCatalog(language)),
);
