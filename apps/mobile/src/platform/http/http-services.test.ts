import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createHttpServices } from './http-services';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createServices({ token = 'token', ...options }) {
  const tokenStorage = { readToken: async () => token };
  return createHttpServices({ baseUrl: 'https://api.test/', tokenStorage, ...options });
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

const stallHeaders = (_url, { signal }) => rejectOnAbort(signal);
const stallBody = async (_url, { signal }) => ({
  ok: true,
  headers: new Headers(),
  json: () => rejectOnAbort(signal),
});

it.each([
  ['without headers', 20_000, stallHeaders, (api) => api.pullChanges(null)],
  ['that waits 25 s', 45_000, stallHeaders, (api) => api.pullChanges(null, { waitSeconds: 25 })],
  ['with a stalled body', 200_000, stallBody, (api) => api.pullChanges(null)],
  ['that uploads 1 MB', 120_000, stallHeaders, (api) => api.uploadMedia('id', new Uint8Array(1e6))],
])('times out a request %s after %d ms', async (_description, timeoutMs, fetch, sendRequest) => {
  const onError = vi.fn();
  sendRequest(createServices({ fetch }).api).catch(onError);
  await vi.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ status: null }));
});

it('reads no body of a response that arrives together with the abort', async () => {
  const controller = new AbortController();
  async function fetch() {
    controller.abort();
    return { ok: true, json: () => new Promise(() => {}) };
  }
  const pulling = createServices({ fetch }).api.pullChanges(null, { signal: controller.signal });
  await expect(pulling).rejects.toMatchObject({ status: null });
});

it('rejects a photo whose body is shorter than its Content-Length', async () => {
  const headers = { 'content-type': 'image/jpeg', 'content-length': '4' };
  const fetch = async () => new Response(Uint8Array.of(0xff, 0xd8, 0xff), { headers });
  await expect(createServices({ fetch }).api.downloadMedia('id')).rejects.toMatchObject({
    status: null,
    cause: { message: 'The body must have 4 bytes, received 3' },
  });
});

it('reads the code and the Retry-After header of an error', async () => {
  const body = { error: { code: 'rate_limited', message: 'Limited' } };
  const init = { status: 429, headers: { 'retry-after': '90' } };
  const fetch = vi.fn(async () => Response.json(body, init));
  await expect(createServices({ fetch }).api.requestCode('a@example.com')).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterMs: 90_000,
  });
  const [url, { headers }] = fetch.mock.calls[0];
  expect(url).toBe('https://api.test/auth/request-code');
  expect(headers).toEqual({ 'accept-language': 'en', 'content-type': 'application/json' });
});

it.each([
  ['a server address', { baseUrl: null }, null],
  ['a stored token', { token: null }, 401],
])('sends nothing without %s', async (_description, options, status) => {
  const fetch = vi.fn();
  const { api } = createServices({ fetch, ...options });
  await expect(api.refreshSession()).rejects.toMatchObject({ status });
  expect(fetch).not.toHaveBeenCalled();
});

it('completes a purchase while the checkout page stays open, then stops polling', async () => {
  let status = { productId: null, expiresAt: null, active: false, willRenew: false };
  const fetch = vi.fn(async () => Response.json(status)).mockRejectedValueOnce(new TypeError());
  const { billing } = createServices({ fetch, showPage: () => new Promise(() => {}) });
  const purchase = billing.purchase('yearly');
  await vi.advanceTimersByTimeAsync(60_000);

  const expiresAt = '2028-01-07T12:00:00.000Z';
  status = { productId: 'yearly', expiresAt, active: true, willRenew: true };
  await vi.advanceTimersByTimeAsync(3000);
  expect(await purchase).toEqual(status);
  // A provider outage must not turn a confirmed payment into an error.
  expect(fetch).not.toHaveBeenCalledWith('https://api.test/billing/restore', expect.anything());
  expect(vi.getTimerCount()).toBe(0);
});

it.each([
  ['succeeds if renewal is on again', true],
  ['fails if only the canceled period is active', false],
])('a purchase after a cancellation %s', async (_description, willRenew) => {
  const expiresAt = '2027-02-07T12:00:00.000Z';
  const status = { productId: 'monthly', expiresAt, active: true, willRenew };
  const fetch = async () => Response.json(status);
  const { billing } = createServices({ fetch, showPage: async () => {} });
  expect(await billing.purchase('monthly')).toEqual(willRenew ? status : null);
});
