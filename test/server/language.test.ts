import { loadCatalog } from '@pet-records/domain/messages/catalogs';
import { createMessageFormatter } from '@pet-records/domain/messages/message-formatter';
import escapeHtml from 'escape-html';
import { expect, it } from 'vitest';

import { sendRequest, submitForm } from '../support/server/http-client';
import { useStripeServer } from './use-stripe-server';

const { server, stripe, user, payInvoice } = await useStripeServer();
const formatGermanMessage = createMessageFormatter(await loadCatalog('de'));

const GERMAN_APP = { headers: { 'accept-language': 'de' } };
const FRENCH_BROWSER = { headers: { 'accept-language': 'fr-FR' } };

async function expectGermanPage(url, titleKey) {
  const { body } = await sendRequest('GET', url, FRENCH_BROWSER);
  expect(body).toContain('<html lang="de">');
  expect(body).toContain(`<h1>${escapeHtml(formatGermanMessage(titleKey))}</h1>`);
  return body;
}

it.each([
  ['pt-BR', 'pt'],
  ['sv-SE, JA;q=0.8, en;q=0.5', 'ja'],
  ['en;q=0.2, nl;q=0.9', 'nl'],
  ['de;q=0, sv', 'en'],
  ['*', 'en'],
  [';;,q=', 'en'],
])('answers Accept-Language "%s" in %s', async (header, expected) => {
  const headers = { 'accept-language': header };
  const { body } = await server.request('GET', '/billing/checkout/canceled?lang=xx', { headers });
  expect(body).toContain(`<html lang="${expected}">`);
});

it('writes the sign-in mail in the language of the request, and API errors in English', async () => {
  const requestCode = (email) =>
    server.request('POST', '/auth/request-code', { ...GERMAN_APP, json: { email } });
  await requestCode(user.email);
  expect(server.messages[0].subject).toBe(formatGermanMessage('server.signInMail.subject'));
  expect((await requestCode('nobody')).body.error.message).toMatch(
    /^email: Enter an email address/,
  );
});

it('carries the language of the app through Stripe and the billing pages', async () => {
  const checkout = await user.request('POST', '/billing/checkout', {
    ...GERMAN_APP,
    json: { plan: 'monthly' },
  });
  const { session, invoice } = stripe.submitCheckout(checkout.body.url);
  expect(session.locale).toBe('de');
  await expectGermanPage(session.success_url, 'server.pages.checkoutComplete.title');
  await expectGermanPage(session.cancel_url, 'server.pages.checkoutCanceled.title');
  await payInvoice(invoice);

  const { url } = (await user.request('POST', '/billing/management-link', GERMAN_APP)).body;
  const getRedirect = async (action) => (await submitForm(url, { action })).headers.get('location');
  expect(await getRedirect('change-payment-method')).toContain('locale=de');
  expect(
    await expectGermanPage(await getRedirect('cancel'), 'server.subscriptionPage.title'),
  ).toContain('7. Februar 2027');
  await user.request('POST', '/auth/signout');
  await expectGermanPage(url, 'server.pages.linkExpired.title');
});
