import {findNextEntry, type OutboxEntry} from './outbox';

function buildEntry(kind: OutboxEntry['kind'], id: string, overrides: Partial<OutboxEntry> = {}) {
  return {
    kind,
    record: {collection: 'receipts', id},
    dependencies: [],
    refusal: null,
    ...overrides,
  } as OutboxEntry;
}

const REFUSED = {refusal: {code: 'permissionDenied'}} as const;

test('sends a write ahead of an unrelated upload', () => {
  const write = buildEntry('write', 'b');

  expect(findNextEntry([buildEntry('upload', 'a'), write], 'write')).toBe(write);
});

test('holds a call behind the upload of its record', () => {
  expect(
    findNextEntry([buildEntry('upload', 'a'), buildEntry('call', 'a')], 'call'),
  ).toBeUndefined();
});

test('holds a call behind any earlier write', () => {
  expect(
    findNextEntry([buildEntry('write', 'a'), buildEntry('call', 'b')], 'call'),
  ).toBeUndefined();
});

test('sends a call past an unrelated refusal', () => {
  const call = buildEntry('call', 'b');

  expect(findNextEntry([buildEntry('write', 'a', REFUSED), call], 'call')).toBe(call);
});

test('holds a call whose dependency was refused', () => {
  const call = buildEntry('call', 'b', {dependencies: [{collection: 'receipts', id: 'a'}]});

  expect(findNextEntry([buildEntry('write', 'a', REFUSED), call], 'call')).toBeUndefined();
});
