import {USER_ID} from '../../../test/factories/repository';
import {runSyncSimulation, type SyncSimulation} from '../../../test/fakes/syncSimulation';

function describeRequests(requests: {kind: string; amountCents: number}[]) {
  return requests.map(({kind, amountCents}) => `${kind} ${amountCents}`);
}

beforeAll(() => jest.useFakeTimers());

describe.each([1, 2, 3])('after 1,000 operations with faults (seed %i)', seed => {
  let simulation: SyncSimulation;

  beforeAll(async () => {
    simulation = await runSyncSimulation({seed, hasFaults: true});
  });

  test.each(['transactions', 'setAsides'] as const)(
    'both devices hold the %s of the server',
    async collection => {
      const page = {after: null, size: 1000};
      const changes = await simulation.server.store.listChanges(USER_ID, collection, page);

      const expected = changes.map(({position, data}) => [position.id, data]).sort();
      expect(expected.length).toBeGreaterThan(50);
      for (const {repository} of simulation.devices) {
        expect([...repository.store.getState().tables[collection]].sort()).toMatchObject(expected);
      }
    },
  );

  test('the server received every committed write and call, and no other', () => {
    expect(new Set(describeRequests(simulation.server.requests))).toEqual(
      new Set(describeRequests(simulation.committedRequests)),
    );
  });

  test('each committed call created exactly one transfer', () => {
    const {setAsides} = simulation.devices[0]!.repository.store.getState().tables;
    const calls = simulation.committedRequests.filter(({kind}) => kind === 'call');

    expect([...setAsides.values()].map(({amountCents}) => amountCents).sort()).toEqual(
      calls.map(({amountCents}) => amountCents).sort(),
    );
  });

  test('no call arrived before the write that was committed with it', () => {
    const {requests} = simulation.server;

    const firstKinds = requests.map(
      request => requests.find(({amountCents}) => amountCents === request.amountCents)?.kind,
    );
    expect(firstKinds).not.toContain('call');
  });

  test('no device ever showed an older save of its own in place of a newer one', () => {
    expect(simulation.revertedIds).toEqual([]);
  });
});

test('sends each write and call once when nothing fails', async () => {
  const {server, committedRequests} = await runSyncSimulation({seed: 4, hasFaults: false});

  expect(describeRequests(server.requests).sort()).toEqual(
    describeRequests(committedRequests).sort(),
  );
});
