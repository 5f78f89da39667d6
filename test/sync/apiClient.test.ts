import { once } from 'node:events';
import { createServer } from 'node:http';
import { startNodePhone } from '../../dev/node/nodePhone';
import { createApiClient } from '../../src/services/sync/apiClient';

test("a captive portal's page does not pass as a successful wipe", async () => {
  const portal = createServer((_request, response) =>
    response.end('<html>Log in to Wi-Fi</html>')
  ).listen(0, '127.0.0.1');
  await once(portal, 'listening');
  const { services } = await startNodePhone({
    overrides: { serverUrl: `http://127.0.0.1:${portal.address().port}` },
  });

  const wipe = createApiClient(services.device)
    .openSession('token')
    .wipeCloudCopy()
    .finally(() => portal.close());

  await expect(wipe).rejects.toMatchObject({ failure: 'unreachable' });
});
