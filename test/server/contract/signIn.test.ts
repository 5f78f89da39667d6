import { DAY_MS, MINUTE_MS } from '../../../server/durations';
import { describeContract } from '../support/describeContract';
import {
  createEmailAddress,
  describeError,
  type TestApi,
} from '../support/testApi';

function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describeContract('sign-in', (buildApi) => {
  let api: TestApi;
  let contact: string;
  beforeEach(async () => {
    api = await buildApi();
    contact = createEmailAddress();
  });

  const submitInParallel = (code: string, count: number) =>
    Promise.all(
      Array.from({ length: count }, () => api.submitCode(contact, code))
    );

  test('a known and an unknown contact get the same 202', async () => {
    await api.signIn(contact);
    const known = await api.sendLogin({ contact });
    const unknown = await api.sendLogin({ contact: createEmailAddress() });
    expect([known.statusCode, unknown.statusCode]).toEqual([202, 202]);
    expect(known.body).toBe(unknown.body);
  });

  test('a six-digit code goes to the canonical contact', async () => {
    await api.requestCode('91234 56789');
    expect(api.sentCodes).toEqual([
      { contact: '+919123456789', code: expect.stringMatching(/^\d{6}$/) },
    ]);
  });

  test.each([
    [['98765 43210', '098765-43210', '+919876543210']],
    [['Owner@Shop.example', ' owner@shop.example ']],
  ])('%j are one account', async (spellings) => {
    const userIds = new Set<string>();
    for (const spelling of spellings) {
      userIds.add((await api.signIn(spelling)).userId);
    }
    expect(userIds.size).toBe(1);
  });

  test('a code typed with spaces works', async () => {
    const code = await api.requestCode(contact);
    const response = await api.submitCode(
      contact,
      ` ${code.slice(0, 3)} ${code.slice(3)}`
    );
    expect(response.statusCode).toBe(200);
  });

  test('a code works once, also in parallel', async () => {
    const responses = await submitInParallel(await api.requestCode(contact), 4);
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      200, 401, 401, 401,
    ]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('a code aged %i ms answers %i', async (ageMs, expectedStatus) => {
    const code = await api.requestCode(contact);
    api.clock.time += ageMs;
    expect((await api.submitCode(contact, code)).statusCode).toBe(
      expectedStatus
    );
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i parallel wrong guesses the right code answers %i',
    async (guessCount, expectedStatus) => {
      const code = await api.requestCode(contact);
      await submitInParallel(createWrongCode(code), guessCount);
      expect((await api.submitCode(contact, code)).statusCode).toBe(
        expectedStatus
      );
    }
  );

  test('the right code at the end of a burst of 60 guesses is refused', async () => {
    const code = await api.requestCode(contact);
    const guesses = [...Array<string>(60).fill(createWrongCode(code)), code];
    const responses = await Promise.all(
      guesses.map((guess) => api.submitCode(contact, guess))
    );
    expect(new Set(responses.map(describeError))).toEqual(
      new Set(['401 invalid_code'])
    );
  });

  test('a new code works after the tries have run out', async () => {
    await submitInParallel(createWrongCode(await api.requestCode(contact)), 5);
    const response = await api.submitCode(
      contact,
      await api.requestCode(contact)
    );
    expect(response.statusCode).toBe(200);
  });

  test("one contact's code does not sign in another", async () => {
    const code = await api.requestCode(createEmailAddress());
    expect(describeError(await api.submitCode(contact, code))).toBe(
      '401 invalid_code'
    );
  });

  test.each([
    [{ contact: '12345' }, '400 invalid_contact'],
    [{}, '400 invalid_request'],
    [{ contact: 'a@shop.example', code: '123456' }, '400 invalid_request'],
    [
      { contact: 'a@shop.example', code: '123456', deviceId: 'a\0' },
      '400 invalid_request',
    ],
    [{ contact: 'a'.repeat(5000) }, '413 too_large'],
  ])('malformed request %# is refused', async (payload, expectedError) => {
    expect(describeError(await api.sendLogin(payload))).toBe(expectedError);
  });

  test.each([
    ['POST', '/sync/push'],
    ['GET', '/sync/pull?since=0'],
    ['POST', '/auth/logout'],
    ['DELETE', '/account/data'],
  ] as const)('%s %s needs a valid token', async (method, url) => {
    for (const headers of [{}, { authorization: 'Bearer unknown' }]) {
      expect(
        describeError(await api.app.inject({ method, url, headers }))
      ).toBe('401 unauthorized');
    }
  });

  test('logout ends that session and no other', async () => {
    const counterPhone = await api.signIn(contact);
    const personalPhone = await api.signIn(contact);
    await counterPhone.sendRequest({ method: 'POST', url: '/auth/logout' });
    expect((await counterPhone.sendPull()).statusCode).toBe(401);
    expect((await personalPhone.sendPull()).statusCode).toBe(200);
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'logout accepts an empty %s body',
    async (contentType) => {
      const client = await api.signIn();
      const response = await client.sendRequest({
        method: 'POST',
        url: '/auth/logout',
        headers: { 'content-type': contentType },
      });
      expect(response.statusCode).toBe(204);
    }
  );

  test('a session expires after 90 idle days', async () => {
    const client = await api.signIn();
    api.clock.time += 90 * DAY_MS;
    expect(describeError(await client.sendPull())).toBe('401 unauthorized');
  });

  test('a session in use outlives 90 days and purges', async () => {
    const client = await api.signIn();
    await api.purgeAfter(89 * DAY_MS);
    await client.pullPage();
    await api.purgeAfter(89 * DAY_MS);
    expect((await client.sendPull()).statusCode).toBe(200);
  });
});
