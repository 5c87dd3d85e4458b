import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {MediaImage} from './MediaImage';

export type AttachmentSource = 'camera' | 'gallery' | 'pdf';

/** The image or PDF of a transaction form, and what the user can do with it. */
export interface Attachment {
  /** Null while nothing is attached. */
  mediaKey: string | null;
  image: MediaImage;
  isBusy: boolean;
  error: ErrorDetails | null;
  onAttach: (source: AttachmentSource) => void;
  onOpenPdf: () => void;
  onRemove: () => void;
}
