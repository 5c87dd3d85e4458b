import type {ErrorDetails} from '../../../domain/errors/AppError';

/** A stored image. Both `uri` and `error` are null while it loads. */
export interface MediaImage {
  uri: string | null;
  error: ErrorDetails | null;
  onRetry: () => void;
  onEnlarge: () => void;
}
