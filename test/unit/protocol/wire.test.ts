import {
  fromWireParty,
  fromWireTransaction,
  serializeRecord,
} from '../../../protocol/wire';
import {
  buildFullParty,
  buildFullTransaction,
  buildParty,
  buildTransaction,
} from '../../server/support/wireRecords';

test('a transaction survives a round trip', () => {
  const record = buildFullTransaction();
  expect(fromWireTransaction(JSON.parse(serializeRecord(record)))).toEqual(
    record
  );
});

test('a party survives a round trip', () => {
  const record = buildFullParty();
  expect(fromWireParty(JSON.parse(serializeRecord(record)))).toEqual(record);
});

test('a transaction at its defaults sends only the base fields', () => {
  const record = {
    ...fromWireTransaction(buildTransaction()),
    syncState: 'dirty',
  };
  expect(Object.keys(JSON.parse(serializeRecord(record))).join(' ')).toBe(
    'id amountPaise direction partyName partyId upiApp upiRef occurredAt source note rawHash createdAt updatedAt deletedAt'
  );
});

test('a party at its defaults sends only the base fields', () => {
  const record = { ...fromWireParty(buildParty()), syncState: 'dirty' };
  expect(Object.keys(JSON.parse(serializeRecord(record))).join(' ')).toBe(
    'id name phone createdAt updatedAt deletedAt'
  );
});
