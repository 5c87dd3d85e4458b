import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../common/IconButton';
import type {Option} from '../form/Option';
import {OptionSheet} from '../sheets/OptionSheet';

export interface RequestMenuActions {
  onEdit: () => void;
  onToggleClosed: () => void;
  onDelete: () => void;
}

interface Props {
  isClosed: boolean;
  hasActiveLink: boolean;
  actions: RequestMenuActions;
}

export function RequestMenu({isClosed, hasActiveLink, actions}: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options: Option<() => void>[] = [
    {value: actions.onEdit, icon: 'edit-2', label: t('accountant.form.editTitle')},
    {
      value: actions.onToggleClosed,
      icon: isClosed ? 'rotate-ccw' : 'check',
      tone: 'success',
      label: t(isClosed ? 'accountant.request.reopen' : 'accountant.request.close'),
      description: isClosed ? undefined : t('accountant.request.closeHint'),
    },
    {
      value: actions.onDelete,
      icon: 'trash-2',
      tone: 'error',
      label: t('accountant.request.delete'),
      description: hasActiveLink ? t('accountant.request.deleteHint') : undefined,
    },
  ];
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('accountant.request.actions')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('accountant.request.actions')}
        options={options}
        onSelect={runAction => runAction()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
