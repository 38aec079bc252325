import { sendRequest } from './sendRequest';

const getUser = (fetch, options?) =>
  sendRequest({ apiUrl: 'http://api.test', fetch }, (client) => client.GET('/me'), options);

test('an error response gives its code and Retry-After', async () => {
  const response = new Response('{"errorCode":"rate_limited","message":"Too many requests."}', {
    status: 429,
    headers: { 'Retry-After': '90' },
  });

  await expect(getUser(async () => response)).rejects.toMatchObject({
    errorCode: 'rate_limited',
    retryAfterS: 90,
  });
});

test('an error page from a proxy gives unavailable', async () => {
  const response = new Response('<h1>Bad Gateway</h1>', { status: 502 });

  await expect(getUser(async () => response)).rejects.toMatchObject({ errorCode: 'unavailable' });
});

test('a request without a response ends at its timeout', async () => {
  const fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(getUser(fetch, { timeoutMs: 1 })).rejects.toMatchObject({ errorCode: 'timeout' });
});
