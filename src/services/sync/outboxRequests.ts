import type * as z from 'zod';
import type {CallableContract} from '../../../domain/callableContract';
import type {CollectionName, RecordInput} from '../../../domain/records/collections';
import type {RecordReference} from '../backend/RemoteStore';
import type {OutboxRequest} from './outbox';

interface RequestTarget {
  record: RecordReference;
  dependencies?: RecordReference[];
}

/** Creates or replaces a record's client-owned fields. */
export function buildWrite<Name extends CollectionName>(
  collection: Name,
  input: RecordInput<Name>,
): OutboxRequest {
  return {kind: 'write', record: {collection, id: input.id}, dependencies: [], fields: input};
}

/** Queues a call to an idempotent function. Its result arrives as changed records. */
export function buildCall<InputSchema extends z.ZodType>(
  {name, timeoutSeconds}: CallableContract<InputSchema>,
  input: z.input<InputSchema>,
  {record, dependencies = []}: RequestTarget,
): OutboxRequest {
  return {kind: 'call', record, dependencies, call: {name, input, timeoutSeconds}};
}

/** Queues a call whose `contentBase64` field is read from `filePath` when it is sent. */
export function buildUpload<InputSchema extends z.ZodType>(
  {name, timeoutSeconds}: CallableContract<InputSchema>,
  input: Omit<z.input<InputSchema>, 'contentBase64'>,
  {record, dependencies = [], filePath}: RequestTarget & {filePath: string},
): OutboxRequest {
  return {kind: 'upload', record, dependencies, filePath, call: {name, input, timeoutSeconds}};
}
