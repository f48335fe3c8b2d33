import type { Plan } from '@pet-records/domain/api/billing';

interface RequestOptions extends RequestInit {
  token?: string;
  json?: unknown;
}

/** `body` is parsed JSON, a Buffer for a file, and otherwise text. */
export async function sendRequest(
  method: string,
  url: string,
  { token, json, headers, ...init }: RequestOptions = {},
) {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(json),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    ...init,
  });
  return { status: response.status, headers: response.headers, body: await readBody(response) };
}

async function readBody(response: Response) {
  const contentType = response.headers.get('content-type') ?? '';
  if (/^(image\/|application\/pdf)/.test(contentType))
    return Buffer.from(await response.arrayBuffer());
  return contentType.startsWith('application/json') ? response.json() : response.text();
}

function getSuccessBody({ status, body }: Awaited<ReturnType<typeof sendRequest>>) {
  if (status >= 400) {
    throw new Error(`Expected success, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Does not follow a redirect. */
export function submitForm(url: string, fields: Record<string, string>) {
  return sendRequest('POST', url, { body: new URLSearchParams(fields), redirect: 'manual' });
}

/** Sends the requests of one signed-in user to the server at `serverUrl`. */
export function createUserClient(
  serverUrl: string,
  { token, userId, email }: { token: string; userId: string; email: string },
) {
  const request = (method: string, path: string, options: RequestOptions = {}) =>
    sendRequest(method, serverUrl + path, { token, ...options });
  const fetchBody = (method: string, path: string, json?: unknown) =>
    request(method, path, { json }).then(getSuccessBody);
  const pullPage = (since?: string) =>
    fetchBody('GET', `/sync/pull${since ? `?since=${since}` : ''}`);
  const uploadFile = (id: string, contentType: string, body: Buffer<ArrayBuffer>) =>
    request('PUT', `/media/${id}`, { body, headers: { 'content-type': contentType } });

  return {
    token,
    userId,
    email,
    request,
    getSubscription: () => fetchBody('GET', '/billing/subscription'),
    /** Pays on the fake provider's checkout page. */
    async subscribe(plan: Plan = 'monthly') {
      const { url } = await fetchBody('POST', '/billing/checkout', { plan });
      getSuccessBody(await submitForm(url, { outcome: 'paid' }));
    },
    /** Presses a button on the subscription page. */
    async manageSubscription(action: 'cancel' | 'resume' | 'change-payment-method') {
      const { url } = await fetchBody('POST', '/billing/management-link');
      return submitForm(url, { action });
    },
    /** Without a `schemaVersion` in `fields`, the request is that of a version 1 client. */
    pushChanges: async (changes: unknown[], fields = {}) =>
      (await fetchBody('POST', '/sync/push', { changes, ...fields })).results,
    pullPage,
    async pullAllChanges() {
      const pages = [await pullPage()];
      while (pages.at(-1).hasMore) pages.push(await pullPage(pages.at(-1).nextCursor));
      return pages.flatMap((page) => page.changes);
    },
    uploadFile,
    uploadPhoto: (photoId: string, body: Buffer<ArrayBuffer>) =>
      uploadFile(photoId, 'image/jpeg', body),
    downloadPhoto: (photoId: string) => request('GET', `/media/${photoId}`),
  };
}

export async function signInWithCode(
  serverUrl: string,
  email: string,
  getLatestCode: (email: string) => string | Promise<string>,
) {
  getSuccessBody(await sendRequest('POST', `${serverUrl}/auth/request-code`, { json: { email } }));
  const json = { email, code: await getLatestCode(email) };
  const response = await sendRequest('POST', `${serverUrl}/auth/verify`, { json });
  return createUserClient(serverUrl, getSuccessBody(response));
}
