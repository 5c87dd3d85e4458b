import type * as z from 'zod';
import type {CallableContract} from '../../../domain/callableContract';
import type {FunctionsClient} from './FunctionsClient';

export async function callContract<InputSchema extends z.ZodType, Output>(
  functions: FunctionsClient,
  {name, timeoutSeconds, outputSchema}: CallableContract<InputSchema, Output>,
  input: z.input<InputSchema>,
): Promise<Output> {
  return outputSchema.parse(await functions.callFunction({name, input, timeoutSeconds}));
}
