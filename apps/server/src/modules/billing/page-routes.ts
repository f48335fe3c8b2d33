import formBody from '@fastify/formbody';
import { html } from '@pet-records/domain/formatting/html';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';

import type { ServerContext } from '../../dependencies';
import { parseInput } from '../../http/api-error';
import { prepareErrorReply } from '../../http/error-handler';
import { sendPage } from '../../http/page';
import { authenticateToken } from '../auth/authentication';
import {
  CHECKOUT_CANCELED_PATH,
  CHECKOUT_COMPLETE_PATH,
  getSubscriptionPageUrl,
  SUBSCRIPTION_PAGE_PATH,
} from './page-paths';
import { renderSubscription, SUBSCRIPTION_ACTIONS } from './subscription-page';
import { createPaymentMethodLink, setRenewal } from './subscriptions';

const pageQuerySchema = v.object({ token: v.optional(v.string(), '') });
const actionFormSchema = v.object({ action: v.picklist(SUBSCRIPTION_ACTIONS) });

function sendMessagePage(reply: FastifyReply, title: string, message: string): FastifyReply {
  return sendPage(
    reply,
    title,
    html`<p>${message}</p>
      <p class="notice">Close this page to go back to the app.</p>`,
  );
}

export async function registerPageRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await server.register(formBody);

  server.setErrorHandler<FastifyError>((error, _request, reply) =>
    prepareErrorReply(error, reply).code === 'unauthorized'
      ? sendMessagePage(
          reply,
          'This link has expired',
          'To get a new one, choose Manage subscription in the app.',
        )
      : sendMessagePage(
          reply,
          'That didn’t work',
          'We couldn’t finish that just now. Check your subscription in the app, and try again in a few minutes.',
        ),
  );

  // Anyone can open these two, so they neither grant nor reveal anything.
  server.get(CHECKOUT_COMPLETE_PATH, (_request, reply) =>
    sendMessagePage(
      reply,
      'Thank you!',
      'Unlimited pets and sync turn on as soon as your payment is confirmed, usually within seconds.',
    ),
  );
  server.get(CHECKOUT_CANCELED_PATH, (_request, reply) =>
    sendMessagePage(
      reply,
      'Purchase canceled',
      'You haven’t been charged, and nothing has changed.',
    ),
  );

  server.get(SUBSCRIPTION_PAGE_PATH, async (request, reply) => {
    const { token } = parseInput(pageQuerySchema, request.query);
    const { email, subscription } = await authenticateToken(context, token, 'subscription_page');
    const content = renderSubscription(email, subscription, context.clock.getNowMs());
    return sendPage(reply, 'Your subscription', content);
  });

  server.post(SUBSCRIPTION_PAGE_PATH, async (request, reply) => {
    const { token } = parseInput(pageQuerySchema, request.query);
    const { userId } = await authenticateToken(context, token, 'subscription_page');
    const { action } = parseInput(actionFormSchema, request.body);
    const pageUrl = getSubscriptionPageUrl(context.configuration.PUBLIC_URL, token);
    if (action === 'change-payment-method') {
      const providerUrl = await createPaymentMethodLink(context, userId, pageUrl);
      return reply.redirect(providerUrl ?? pageUrl, 303);
    }
    await setRenewal(context, userId, action === 'resume');
    return reply.redirect(pageUrl, 303);
  });
}
