import {logger} from 'firebase-functions';
import {ZodError} from 'zod';
import {AppError} from '../../../domain/errors/AppError';

/** A rejection makes Firestore deliver the event again, so it is kept for temporary failures. */
export async function ignorePermanentErrors(handleEvent: () => Promise<void>): Promise<void> {
  try {
    await handleEvent();
  } catch (error) {
    if (error instanceof ZodError) {
      logger.error('a stored record does not match its schema', error);
    } else if (!(error instanceof AppError)) {
      throw error;
    }
  }
}
