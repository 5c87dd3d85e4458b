import {logger} from 'firebase-functions';
import {ZodError} from 'zod';
import {AppError} from '../../../domain/errors/AppError';
import {parseRecord} from '../../../domain/records/collections';
import {setAsideIncome} from './setAsideIncome';
import type {TransferDependencies} from './TransferGateway';

/** A rejection makes Firestore deliver the event again, so it is kept for temporary failures. */
export async function handleTransactionCreated(
  dependencies: TransferDependencies,
  documentData: unknown,
): Promise<void> {
  try {
    await setAsideIncome(dependencies, parseRecord('transactions', documentData));
  } catch (error) {
    if (error instanceof ZodError) {
      logger.error('a stored record does not match its schema', error);
    } else if (!(error instanceof AppError)) {
      throw error;
    }
  }
}
