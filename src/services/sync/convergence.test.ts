import fc from 'fast-check';
import {AppError} from '../../../domain/errors/AppError';
import {buildIncomeInput, openTestRepository, USER_ID} from '../../../test/factories/repository';
import {createMemoryRemoteStore} from '../../../test/fakes/memoryRemoteStore';
import {createFakeSyncServices} from '../../../test/fakes/syncServices';
import type {RemoteStore} from '../backend/RemoteStore';

const FAULTS = ['none', 'none', 'offline', 'lostResponses', 'failingStorage'] as const;
const ACTIONS = [
  'create',
  'create',
  'edit',
  'edit',
  'delete',
  'synchronize',
  'wait',
  'restart',
  'setFault',
] as const;

const operationArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  fault: fc.constantFrom(...FAULTS),
  deviceIndex: fc.nat(1),
  recordIndex: fc.nat(),
});

/** A device whose network and storage fail according to its current `fault`. */
async function createDevice(server: RemoteStore) {
  const state = {fault: 'none' as (typeof FAULTS)[number]};
  const {storage, ...otherServices} = createFakeSyncServices();

  async function sendOverNetwork<Result>(request: () => Promise<Result>) {
    const {fault} = state;
    const response = fault === 'offline' ? undefined : await request();
    if (fault === 'offline' || fault === 'lostResponses') {
      throw new AppError('networkUnavailable', fault);
    }
    return response as Result;
  }

  const writeToDisk = (write: () => Promise<void>) =>
    state.fault === 'failingStorage' ? Promise.reject(new Error('disk full')) : write();

  const repository = await openTestRepository({
    ...otherServices,
    remoteStore: {
      writeFields: (...args) => sendOverNetwork(() => server.writeFields(...args)),
      readRecord: (...args) => sendOverNetwork(() => server.readRecord(...args)),
      listChanges: (...args) => sendOverNetwork(() => server.listChanges(...args)),
    },
    storage: {
      ...storage,
      setMany: entries => writeToDisk(() => storage.setMany(entries)),
      removeMany: keys => writeToDisk(() => storage.removeMany(keys)),
    },
  });
  return {state, repository};
}

/** Runs 1,000 random operations, then clears the faults. Each save has a unique amount. */
async function runSimulation(seed: number) {
  const server = createMemoryRemoteStore();
  const serverWrites = jest.spyOn(server, 'writeFields');
  const devices = [await createDevice(server), await createDevice(server)];
  const acknowledgedSaves = new Set<string>();

  const operations = fc.sample(operationArbitrary, {seed, numRuns: 1000, unbiased: true});
  for (const [index, {action, fault, deviceIndex, recordIndex}] of operations.entries()) {
    const device = devices[deviceIndex]!;
    const {repository} = device;
    if (action === 'setFault') {
      device.state.fault = fault;
    } else if (action === 'synchronize') {
      void repository.synchronize();
    } else if (action === 'wait') {
      await jest.advanceTimersByTimeAsync(3000);
    } else if (action === 'restart') {
      await repository.close();
      device.repository = await openTestRepository(repository.services);
    } else {
      const transactions = repository.listTransactions();
      const existingId =
        action === 'create' ? undefined : transactions[recordIndex % transactions.length]?.id;
      const input = buildIncomeInput(existingId ?? `income-${index}`, index + 1);
      const saveInput = action === 'delete' ? repository.deleteRecord : repository.saveRecord;
      await saveInput('transactions', input).then(
        () => acknowledgedSaves.add(describeSave(input)),
        () => {},
      );
    }
  }

  devices.forEach(device => Object.assign(device.state, {fault: 'none'}));
  for (const device of [...devices, ...devices]) {
    await jest.advanceTimersByTimeAsync(60_000);
    await device.repository.synchronize();
  }
  const receivedSaves = new Set(
    serverWrites.mock.calls.map(([, , fields]) => describeSave(fields)),
  );
  return {server, devices, acknowledgedSaves, receivedSaves};
}

function describeSave({id, amountCents}: {id?: string; amountCents?: number}) {
  return `${id}: ${amountCents}`;
}

beforeEach(() => jest.useFakeTimers());

describe.each([1, 2, 3])('after 1,000 operations with faults (seed %i)', seed => {
  test('both devices hold the records of the server', async () => {
    const {server, devices} = await runSimulation(seed);

    const changes = await server.listChanges(USER_ID, 'transactions', {after: null, size: 1000});
    const expected = changes.map(({position, data}) => [position.id, data]).sort();
    for (const {repository} of devices) {
      expect([...repository.store.getState().tables.transactions].sort()).toMatchObject(expected);
    }
  });

  test('the server received exactly the saves that a device acknowledged', async () => {
    const {acknowledgedSaves, receivedSaves} = await runSimulation(seed);

    expect(acknowledgedSaves.size).toBeGreaterThan(300);
    expect(receivedSaves).toEqual(acknowledgedSaves);
  });
});
