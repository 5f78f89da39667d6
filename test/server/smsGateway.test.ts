import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createMemoryStore } from '../../dev/server/memoryStore';
import { createSmsSender } from '../../server/senders/smsSender';
import { buildTestApi, describeError, type TestApi } from './support/testApi';

interface GatewayRequest {
  method?: string;
  url?: string;
  authorization?: string;
  body: { to: string; text: string };
}

const MOBILE_NUMBER = '098765-43210';

let gateway: Server;
let gatewayUrl: string;
let gatewayStatus: number;
let requests: GatewayRequest[];
let api: TestApi;

beforeEach(async () => {
  requests = [];
  gatewayStatus = 200;
  gateway = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = (await json(request)) as GatewayRequest['body'];
    requests.push({ method, url, authorization: headers.authorization, body });
    response.writeHead(gatewayStatus, { location: '/moved' }).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  gatewayUrl = `http://shop:secret@127.0.0.1:${(gateway.address() as AddressInfo).port}/send?key=abc`;
  api = await buildTestApi(createMemoryStore(), {
    codeSenders: { mobile: createSmsSender(gatewayUrl) },
  });
});

afterEach(() => once(gateway.close(), 'close'));

test("the gateway gets a JSON POST with the URL's credentials", async () => {
  await api.sendLogin({ contact: MOBILE_NUMBER });
  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/send?key=abc',
      authorization: `Basic ${btoa('shop:secret')}`,
      body: {
        to: '+919876543210',
        text: expect.stringMatching(/^\d{6} is your Khanak/),
      },
    },
  ]);
});

test('the code in the SMS signs in', async () => {
  await api.sendLogin({ contact: MOBILE_NUMBER });
  const code = requests[0]?.body.text.slice(0, 6) ?? '';
  expect((await api.submitCode(MOBILE_NUMBER, code)).statusCode).toBe(200);
});

test.each([307, 401, 500])(
  'a gateway that answers %i fails the delivery after one request',
  async (status) => {
    gatewayStatus = status;
    expect(describeError(await api.sendLogin({ contact: MOBILE_NUMBER }))).toBe(
      '502 delivery_failed'
    );
    expect(requests).toHaveLength(1);
  }
);

test('a delivery error names only the status', async () => {
  gatewayStatus = 500;
  await expect(
    createSmsSender(gatewayUrl).sendCode('+919876543210', '123456')
  ).rejects.toThrow(/^SMS delivery failed: code=ERR_BAD_RESPONSE status=500$/);
});

test('without SMTP an email address is unsupported', async () => {
  expect(
    describeError(await api.sendLogin({ contact: 'owner@shop.example' }))
  ).toBe('400 unsupported_contact');
});
