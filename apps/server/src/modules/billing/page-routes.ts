import formBody from '@fastify/formbody';
import { html } from '@pet-records/domain/formatting/html';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';

import { createAccountQueue } from '../../capacity/task-queue';
import type { ServerContext } from '../../dependencies';
import { parseInput } from '../../http/api-error';
import { prepareErrorReply } from '../../http/error-handler';
import { getRequestLanguage, loadMessageFormatter } from '../../http/language';
import { sendPage } from '../../http/page';
import { authenticateToken } from '../auth/authentication';
import {
  CHECKOUT_CANCELED_PATH,
  CHECKOUT_COMPLETE_PATH,
  getPageUrl,
  SUBSCRIPTION_PAGE_PATH,
} from './page-paths';
import { renderSubscriptionPage, SUBSCRIPTION_ACTIONS } from './subscription-page';
import { createPaymentMethodLink, setRenewal } from './subscriptions';

const pageQuerySchema = v.object({ token: v.optional(v.string(), '') });
const actionFormSchema = v.object({ action: v.picklist(SUBSCRIPTION_ACTIONS) });

async function sendMessagePage(
  reply: FastifyReply,
  pageName: 'linkExpired' | 'failure' | 'checkoutComplete' | 'checkoutCanceled',
): Promise<FastifyReply> {
  const language = getRequestLanguage(reply.request);
  const formatMessage = await loadMessageFormatter(language);
  return sendPage(reply, {
    language,
    title: formatMessage(`server.pages.${pageName}.title`),
    content: html`
      <p>${formatMessage(`server.pages.${pageName}.message`)}</p>
      <p class="notice">${formatMessage('server.pages.close')}</p>
    `,
  });
}

export async function registerPageRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const enqueueAction = createAccountQueue(1);
  await server.register(formBody);

  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { code } = prepareErrorReply(error, reply);
    return sendMessagePage(reply, code === 'unauthorized' ? 'linkExpired' : 'failure');
  });

  // Anyone can open these two, so they neither grant nor reveal anything.
  server.get(CHECKOUT_COMPLETE_PATH, (_request, reply) =>
    sendMessagePage(reply, 'checkoutComplete'),
  );
  server.get(CHECKOUT_CANCELED_PATH, (_request, reply) =>
    sendMessagePage(reply, 'checkoutCanceled'),
  );

  server.get(SUBSCRIPTION_PAGE_PATH, async (request, reply) => {
    const { token } = parseInput(pageQuerySchema, request.query);
    const session = await authenticateToken(context, token, 'subscription_page');
    const language = getRequestLanguage(request);
    return sendPage(
      reply,
      await renderSubscriptionPage(session, language, context.clock.getNowMs()),
    );
  });

  server.post(SUBSCRIPTION_PAGE_PATH, async (request, reply) => {
    const { token } = parseInput(pageQuerySchema, request.query);
    const { userId } = await authenticateToken(context, token, 'subscription_page');
    const { action } = parseInput(actionFormSchema, request.body);
    const language = getRequestLanguage(request);
    const returnUrl = getPageUrl(context.configuration, SUBSCRIPTION_PAGE_PATH, {
      lang: language,
      token,
    });
    if (action === 'change-payment-method') {
      const providerUrl = await enqueueAction(userId, () =>
        createPaymentMethodLink(context, userId, { returnUrl, language }),
      );
      return reply.redirect(providerUrl ?? returnUrl, 303);
    }
    await enqueueAction(userId, () => setRenewal(context, userId, action === 'resume'));
    return reply.redirect(returnUrl, 303);
  });
}
