import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {ImportPreview} from '../../../domain/imports/plan/previewImport';
import {Button} from '../common/Button';
import {ErrorMessage} from '../feedback/ErrorMessage';
import type {EditRequest} from './ImportReview';

interface Props {
  preview: ImportPreview;
  error: ErrorDetails | null;
  onEdit: (request: EditRequest) => void;
  onConfirm: () => void;
}

/** Asks for any missing rates first. */
export function ConfirmImportButton({
  preview: {idsMissingRates, includedCount},
  error,
  onEdit,
  onConfirm,
}: Props) {
  const {t} = useTranslation();
  if (idsMissingRates.length > 0) {
    return (
      <Button
        label={t('imports.rates.action')}
        onPress={() => onEdit({sheet: 'rates', ids: new Set(idsMissingRates)})}
      />
    );
  }
  return (
    <>
      <ErrorMessage error={error} />
      <Button
        icon="check"
        label={t('imports.review.action', {count: includedCount})}
        disabled={includedCount === 0}
        onPress={onConfirm}
      />
    </>
  );
}
