import fc from 'fast-check';
import {startTransferContract} from '../../domain/billing/contracts';
import {buildCall, buildWrite} from '../../src/services/sync/outboxRequests';
import type {SyncServices} from '../../src/services/sync/synchronizer';
import {buildIncomeInput, openTestRepository, USER_ID} from '../factories/repository';
import {createFaultyServices, type Fault} from './faultyServices';
import {createMemoryRemoteStore} from './memoryRemoteStore';
import {createFakeSyncServices} from './syncServices';

const USER_ACTIONS = [
  'create',
  'edit',
  'edit',
  'delete',
  'call',
  'synchronize',
  'wait',
  'wait',
] as const;
const FAULT_ACTIONS = ['restart', 'setFault'] as const;
const FAULTS: Fault[] = [
  'none',
  'none',
  'none',
  'offline',
  'droppedRequests',
  'lostResponses',
  'failingStorage',
];

/** Edits choose among the newest records only, so that they often conflict. */
const EDITED_RECORD_COUNT = 3;

/** `amountCents` is the number of the operation, so it identifies a request and its age. */
interface LoggedRequest {
  kind: 'write' | 'call';
  amountCents: number;
}

/** A server that logs each request. Its one function is idempotent, and creates a transfer. */
function createServer() {
  const store = createMemoryRemoteStore();
  const requests: LoggedRequest[] = [];
  const services: Pick<SyncServices, 'functions' | 'remoteStore'> = {
    remoteStore: {
      ...store,
      writeFields(userId, record, fields: {amountCents: number}) {
        requests.push({kind: 'write', amountCents: fields.amountCents});
        return store.writeFields(userId, record, fields);
      },
    },
    functions: {
      callFunction({input}) {
        const {setAsideId: id, amountCents} = startTransferContract.inputSchema.parse(input);
        requests.push({kind: 'call', amountCents});
        const fields = {id, userId: USER_ID, kind: 'transfer', date: '2026-03-01', amountCents};
        return store.writeFields(USER_ID, {collection: 'setAsides', id}, fields);
      },
    },
  };
  return {store, requests, services};
}

async function createDevice(server: ReturnType<typeof createServer>) {
  let fault: Fault = 'none';
  const services = {...createFakeSyncServices(), ...server.services};
  return {
    repository: await openTestRepository(createFaultyServices(services, () => fault)),
    /** The amounts that this device saved, oldest first, by transaction id. */
    savedAmounts: new Map<string, number[]>(),
    setFault(nextFault: Fault) {
      fault = nextFault;
    },
  };
}

type Device = Awaited<ReturnType<typeof createDevice>>;

function buildRequests(action: string, id: string, amountCents: number) {
  const deletedAt = action === 'delete' ? '2026-03-02T10:00:00.000Z' : null;
  const write = buildWrite('transactions', {...buildIncomeInput(id, amountCents), deletedAt});
  const input = {setAsideId: `transfer-${amountCents}`, amountCents};
  const call = buildCall(startTransferContract, input, {record: write.record});
  return action === 'call' ? [write, call] : [write];
}

/** Returns the transactions for which `device` shows one of its own superseded saves. */
function listRevertedIds({repository, savedAmounts}: Device): string[] {
  return repository
    .listTransactions()
    .filter(({id, amountCents}) => savedAmounts.get(id)?.slice(0, -1).includes(amountCents))
    .map(({id}) => id);
}

function sampleOperations(seed: number, hasFaults: boolean) {
  const operation = fc.record({
    action: fc.constantFrom(...USER_ACTIONS, ...(hasFaults ? FAULT_ACTIONS : [])),
    fault: fc.constantFrom(...FAULTS),
    deviceIndex: fc.nat(1),
    recordIndex: fc.nat(EDITED_RECORD_COUNT - 1),
  });
  return fc.sample(operation, {seed, numRuns: 1000, unbiased: true});
}

/** Runs 1,000 random operations on two devices, then lets them settle. It needs fake timers. */
export async function runSyncSimulation({seed, hasFaults}: {seed: number; hasFaults: boolean}) {
  const server = createServer();
  const devices = [await createDevice(server), await createDevice(server)];
  const committedRequests: {kind: string; amountCents: number}[] = [];
  const revertedIds: string[] = [];

  for (const [index, operation] of sampleOperations(seed, hasFaults).entries()) {
    const {action, fault, deviceIndex, recordIndex} = operation;
    const device = devices[deviceIndex]!;
    const {repository, savedAmounts} = device;
    if (action === 'setFault') {
      device.setFault(fault);
    } else if (action === 'synchronize') {
      void repository.synchronize();
    } else if (action === 'wait') {
      await jest.advanceTimersByTimeAsync(recordIndex === 0 ? 8000 : 500);
    } else if (action === 'restart') {
      await repository.close();
      device.repository = await openTestRepository(repository.services);
    } else {
      const amountCents = index + 1;
      const recentRecord = repository.listTransactions().at(-1 - recordIndex);
      const id = action === 'create' || !recentRecord ? `income-${index}` : recentRecord.id;
      const requests = buildRequests(action, id, amountCents);
      await repository.commitRequests(requests).then(
        () => {
          committedRequests.push(...requests.map(({kind}) => ({kind, amountCents})));
          savedAmounts.set(id, [...(savedAmounts.get(id) ?? []), amountCents]);
        },
        () => {},
      );
    }
    revertedIds.push(...devices.flatMap(listRevertedIds));
  }

  devices.forEach(device => device.setFault('none'));
  for (const {repository} of [...devices, ...devices]) {
    await Promise.all([repository.synchronize(), jest.advanceTimersByTimeAsync(3_600_000)]);
  }
  return {server, devices, committedRequests, revertedIds};
}

export type SyncSimulation = Awaited<ReturnType<typeof runSyncSimulation>>;
