import {logger} from 'firebase-functions';
import {HttpsError, onCall, type CallableOptions, type Request} from 'firebase-functions/https';
import type * as z from 'zod';
import {FUNCTIONS_REGION, type CallableContract} from '../../../domain/callableContract';
import {AppError, getErrorDetails} from '../../../domain/errors/AppError';
import type {CoreDependencies} from './dependencies';
import {verifyCaller} from './verifyCaller';

type RuntimeOptions = Pick<CallableOptions, 'memory' | 'cpu' | 'concurrency'>;

function parseInput<InputSchema extends z.ZodType>(inputSchema: InputSchema, data: unknown) {
  const result = inputSchema.safeParse(data);
  if (!result.success) {
    const paths = result.error.issues.slice(0, 5).map(issue => issue.path.join('.'));
    throw new AppError('invalidInput', `input is invalid at: ${paths.join(', ')}`);
  }
  return result.data;
}

/** An AppError is a refusal and carries its code in `details`. The app retries any other error. */
function toHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = error.code === 'unauthenticated' ? 'unauthenticated' : 'failed-precondition';
    return new HttpsError(status, error.message, getErrorDetails(error));
  }
  logger.error(error);
  return new HttpsError('internal', 'handler failed', getErrorDetails(error));
}

/** Creates a callable function that needs no session. */
export function createPublicCallable<InputSchema extends z.ZodType, Output>(
  contract: CallableContract<InputSchema, Output>,
  handleCall: (input: z.output<InputSchema>, request: Request) => Promise<Output>,
  options: RuntimeOptions = {},
) {
  const {timeoutSeconds, inputSchema} = contract;
  return onCall({region: FUNCTIONS_REGION, timeoutSeconds, ...options}, async request => {
    try {
      return await handleCall(parseInput(inputSchema, request.data), request.rawRequest);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** Creates a callable function that verifies the caller's ID token and validates its input. */
export function createCallable<
  Dependencies extends CoreDependencies,
  InputSchema extends z.ZodType,
  Output,
>(
  getDependencies: () => Dependencies,
  contract: CallableContract<InputSchema, Output>,
  handleCall: (
    dependencies: Dependencies,
    userId: string,
    input: z.output<InputSchema>,
  ) => Promise<Output>,
  options: RuntimeOptions = {},
) {
  return createPublicCallable(
    contract,
    async (input, request) => {
      const dependencies = getDependencies();
      const userId = await verifyCaller(dependencies.auth, request.headers.authorization);
      return handleCall(dependencies, userId, input);
    },
    options,
  );
}
