import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {OptionSheet} from '../sheets/OptionSheet';
import type {Attachment, AttachmentSource} from './Attachment';

/** Attaches a file, or replaces the attached one. */
export function AttachButton({attachment}: {attachment: Attachment}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isReplacing = attachment.mediaKey !== null;
  return (
    <>
      <Button
        variant="link"
        icon={isReplacing ? 'refresh-cw' : 'paperclip'}
        label={t(isReplacing ? 'receipts.attachment.replace' : 'receipts.attachment.attach')}
        isLoading={attachment.isBusy}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<AttachmentSource>
        isOpen={isOpen}
        title={t('receipts.attachment.title')}
        options={[
          {value: 'camera', icon: 'camera', label: t('receipts.capture.attachmentTitle')},
          {value: 'gallery', icon: 'image', label: t('receipts.capture.gallery')},
          {value: 'pdf', icon: 'file-text', label: t('receipts.attachment.choosePdf')},
        ]}
        onSelect={attachment.onAttach}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
