import { MINUTE_MS } from '../../../server/durations';
import { describeContract } from '../support/describeContract';
import {
  createEmailAddress,
  describeError,
  type TestApi,
} from '../support/testApi';

// These requests are injected in-process: the addresses are labels, and no socket is opened.

async function requestCodes(
  api: TestApi,
  contact: string,
  count: number
): Promise<void> {
  await Promise.all(
    Array.from({ length: count }, () => api.sendLogin({ contact }))
  );
}

async function getSendStatus(
  api: TestApi,
  remoteAddress: string,
  forwardedFor?: string
): Promise<number> {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  const response = await api.sendLogin(
    { contact: createEmailAddress() },
    { remoteAddress, headers }
  );
  return response.statusCode;
}

describeContract('send limits', (buildApi) => {
  test('parallel requests send a contact five codes', async () => {
    const api = await buildApi();
    await requestCodes(api, createEmailAddress(), 20);
    expect(api.sentCodes).toHaveLength(5);
  });

  test('a limited request says when to retry', async () => {
    const api = await buildApi();
    const contact = createEmailAddress();
    await requestCodes(api, contact, 5);
    api.clock.time += 5 * MINUTE_MS;
    const response = await api.sendLogin({ contact });
    expect(describeError(response)).toBe('429 rate_limited');
    expect(response.headers['retry-after']).toBe('600');
  });

  test('a contact gets 15 codes a day', async () => {
    const api = await buildApi();
    const contact = createEmailAddress();
    for (let windowIndex = 0; windowIndex < 4; windowIndex += 1) {
      await requestCodes(api, contact, 5);
      api.clock.time += 15 * MINUTE_MS;
    }
    expect(api.sentCodes).toHaveLength(15);
  });

  test('two servers on one store share a limit', async () => {
    const contact = createEmailAddress();
    await requestCodes(await buildApi(), contact, 5);
    const otherApi = await buildApi();
    expect((await otherApi.sendLogin({ contact })).statusCode).toBe(429);
  });

  test.each([
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.2', '192.0.2.3', 202],
    ['192.0.2.4', '::ffff:192.0.2.4', 429],
    ['::ffff:192.0.2.5', '::ffff:192.0.2.6', 202],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:2::1', '2001:db8:0:3::1', 202],
  ])(
    'with the quota of %s spent, %s gets %i',
    async (firstAddress, secondAddress, expectedStatus) => {
      const api = await buildApi({ codesPerAddressPerHour: 1 });
      expect(await getSendStatus(api, firstAddress)).toBe(202);
      expect(await getSendStatus(api, secondAddress)).toBe(expectedStatus);
    }
  );

  test('X-Forwarded-For is ignored by default', async () => {
    const api = await buildApi({ codesPerAddressPerHour: 1 });
    expect(await getSendStatus(api, '192.0.2.10', '198.51.100.1')).toBe(202);
    expect(await getSendStatus(api, '192.0.2.10', '198.51.100.2')).toBe(429);
  });

  test('behind a trusted proxy the client is the address that the proxy appended', async () => {
    const proxyAddress = '192.0.2.20';
    const api = await buildApi({
      codesPerAddressPerHour: 1,
      trustedProxies: [proxyAddress],
    });
    expect(await getSendStatus(api, proxyAddress, '203.0.113.1')).toBe(202);
    expect(await getSendStatus(api, proxyAddress, '203.0.113.2')).toBe(202);
    expect(
      await getSendStatus(api, proxyAddress, '203.0.113.3, 203.0.113.1')
    ).toBe(429);
  });
});
