import paymentApps from '../../../assets/paymentApps.json';
import { runCase } from '../../../dev/replay/runCase';
import { readFixtureCases } from '../../support/fixtures';

const cases = readFixtureCases();

test.each(cases)('$id', async (replayCase) => {
  const { differences } = await runCase(replayCase);

  expect(replayCase.expect).toBeDefined();
  expect(differences).toEqual([]);
});

test.each(Object.keys(paymentApps))(
  'a fixture records a payment from %s',
  (packageName) => {
    const paymentEvents = cases.flatMap((replayCase) =>
      'events' in replayCase &&
      replayCase.events.length === 1 &&
      replayCase.expect?.payments?.length
        ? replayCase.events
        : []
    );

    expect(paymentEvents).toContainEqual(
      expect.objectContaining({ packageName })
    );
  }
);
