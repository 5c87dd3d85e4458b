import type {InvoiceFile, InvoiceGateway, Notice} from './InvoiceGateway';

export const GATEWAY_TIMEOUT_MS = 30_000;

/** A timeout does not cancel the submission, which can still reach SdI. */
export async function submitWithTimeout(
  gateway: Pick<InvoiceGateway, 'submitFile'>,
  file: InvoiceFile,
): Promise<Notice[]> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`submitFile exceeded ${GATEWAY_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), GATEWAY_TIMEOUT_MS);
  });
  try {
    return await Promise.race([gateway.submitFile(file), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
