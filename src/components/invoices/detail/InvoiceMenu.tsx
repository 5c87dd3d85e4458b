import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuAction} from '../../../../domain/invoices/invoiceActions';
import type {Locale} from '../../../../domain/locale';
import {IconButton} from '../../common/IconButton';
import type {Option} from '../../form/Option';
import {OptionSheet} from '../../sheets/OptionSheet';

interface Props {
  title: string;
  actions: MenuAction[];
  pdfLocale: Locale;
  onSelect: (action: MenuAction) => void;
}

export function InvoiceMenu({title, actions, pdfLocale, onSelect}: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options: Record<MenuAction, Omit<Option<MenuAction>, 'value'>> = {
    sharePdf: {
      icon: 'share',
      label: t('invoices.detail.sharePdf'),
      description: t(`invoices.detail.pdfLanguages.${pdfLocale}`),
    },
    shareXml: {
      icon: 'code',
      label: t('invoices.detail.shareXml'),
      description: t('invoices.detail.shareXmlHint'),
    },
    duplicate: {icon: 'copy', label: t('invoices.detail.duplicate')},
    credit: {
      icon: 'corner-up-left',
      label: t('invoices.credit.title'),
      description: t('invoices.credit.hint'),
    },
    editIssuer: {icon: 'user', label: t('invoices.issuer.title')},
    delete: {icon: 'trash-2', tone: 'error', label: t('invoices.detail.delete')},
  };
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('invoices.detail.actions')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={actions.map(value => ({value, ...options[value]}))}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
