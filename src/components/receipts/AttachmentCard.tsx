import {useTranslation} from 'react-i18next';
import {getMediaKind} from '../../../domain/receipts/media';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Stack';
import {FieldFrame} from '../form/FieldFrame';
import {AttachButton} from './AttachButton';
import type {Attachment} from './Attachment';
import {PhotoPreview} from './PhotoPreview';

/** Renders only while a file is attached. */
export function AttachmentCard({attachment}: {attachment: Attachment}) {
  const {t} = useTranslation();
  if (attachment.mediaKey === null) {
    return null;
  }
  return (
    <FieldFrame label={t('receipts.attachment.title')}>
      {getMediaKind(attachment.mediaKey) === 'image' ? (
        <PhotoPreview image={attachment.image} />
      ) : (
        <ListCard>
          <ListRow
            icon="file-text"
            title={t('receipts.attachment.pdf')}
            subtitle={t('receipts.attachment.pdfHint')}
            onPress={attachment.onOpenPdf}
          />
        </ListCard>
      )}
      <Row gap={20} wrap>
        <AttachButton attachment={attachment} />
        <Button
          variant="destructiveLink"
          icon="x"
          label={t('receipts.attachment.remove')}
          onPress={attachment.onRemove}
        />
      </Row>
    </FieldFrame>
  );
}
