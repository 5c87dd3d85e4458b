import type * as z from 'zod';

/** The name, input schema and output type of a callable function, shared by app and server. */
export interface CallableContract<InputSchema extends z.ZodType = z.ZodType, Output = unknown> {
  name: string;
  inputSchema: InputSchema;
  outputSchema: z.ZodType<Output>;
  /** The server's time limit. The app's request timeout is slightly longer. */
  timeoutSeconds: number;
}

export function defineCallable<InputSchema extends z.ZodType, Output>(
  contract: Omit<CallableContract<InputSchema, Output>, 'timeoutSeconds'> & {
    timeoutSeconds?: number;
  },
): CallableContract<InputSchema, Output> {
  return {timeoutSeconds: 30, ...contract};
}

/** Belgium: an EU region that also has Cloud Scheduler. */
export const FUNCTIONS_REGION = 'europe-west1';
