import {randomInt, randomUUID} from 'node:crypto';
import type {RejectReason} from '../../domain/invoices/invoice';
import {DUPLICATE_FILE_NAME_CODE} from '../../domain/invoices/rejectReasons';
import type {CoreDependencies} from '../../functions/src/core/dependencies';
import type {InvoiceGateway, Notice} from '../../functions/src/invoices/InvoiceGateway';

interface Scenario {
  /** Null produces no notice. */
  status: Notice['status'] | null;
  rejectReasons?: RejectReason[];
  delayMs?: number;
  /** How the first submission fails. `lost` never reaches SdI; `timeout` does. */
  transportFault?: 'lost' | 'timeout';
}

const RECIPIENT_REASON = {code: '00311', description: 'Codice destinatario non valido'};
const PARTITA_IVA_REASON = {code: '00305', description: 'IdFiscaleIVA del cessionario non valido'};

/** Selected by the client's codice destinatario. Any other code is delivered at once. */
const SCENARIOS: Record<string, Scenario> = {
  REJECT1: {status: 'rejected', rejectReasons: [RECIPIENT_REASON]},
  REJECT2: {
    status: 'rejected',
    rejectReasons: [PARTITA_IVA_REASON, RECIPIENT_REASON],
    delayMs: 10_000,
  },
  UNDELIV: {status: 'undelivered'},
  DELAYED: {status: 'delivered', delayMs: 10_000},
  PENDING: {status: null},
  FAILURE: {status: 'delivered', transportFault: 'lost'},
  TIMEOUT: {status: 'delivered', transportFault: 'timeout', delayMs: 60_000},
};

const DUPLICATE_SCENARIO: Scenario = {
  status: 'rejected',
  rejectReasons: [{code: DUPLICATE_FILE_NAME_CODE, description: 'Nome file duplicato'}],
};

function selectScenario(xml: string, earlierCount: number): Scenario {
  const sdiCode = /<CodiceDestinatario>(\w+)</.exec(xml)?.[1] ?? '';
  const scenario = SCENARIOS[sdiCode] ?? {status: 'delivered'};
  if (scenario.transportFault === 'lost') {
    return earlierCount === 0 ? {...scenario, status: null} : {status: scenario.status};
  }
  return earlierCount === 0 ? scenario : DUPLICATE_SCENARIO;
}

/** Keeps its state in Firestore, because the emulator runs functions in separate processes. */
export function createFakeInvoiceGateway({firestore, getNowMs}: CoreDependencies): InvoiceGateway {
  const submissions = firestore.collection('fakeSdiSubmissions');
  return {
    getTransmitterId: () => '01234560587',

    async submitFile({fileName, content}) {
      const earlier = await submissions.where('fileName', '==', fileName).get();
      const scenario = selectScenario(content.toString(), earlier.size);
      const {status, rejectReasons = [], delayMs = 0, transportFault} = scenario;
      const sdiId = String(randomInt(1e9, 1e10));
      const notices = status
        ? [{id: randomUUID(), fileName, status, sdiId, rejectReasons, xml: null}]
        : [];
      await submissions.add({fileName, notices, availableAtMs: getNowMs() + delayMs});
      if (transportFault === 'lost') {
        throw new Error('simulated connection failure');
      }
      if (transportFault === 'timeout') {
        return new Promise(() => {});
      }
      return delayMs === 0 ? notices : [];
    },

    async fetchNotices(cursor) {
      const nowMs = getNowMs();
      const {docs} = await submissions
        .orderBy('availableAtMs')
        .startAt(Number(cursor))
        .endAt(nowMs)
        .get();
      return {
        notices: docs.flatMap(submission => submission.get('notices')),
        cursor: String(nowMs),
        hasMore: false,
      };
    },
  };
}
