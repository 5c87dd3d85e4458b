import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReminderPermission} from '../../hooks/useReminderPermission';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListRow} from '../common/ListRow';
import {Notice} from '../feedback/Notice';
import {Sheet} from '../sheets/Sheet';

/** Shows whether reminders are on. Its sheet explains them before the system asks for permission. */
export function ReminderRow({status, onChange}: ReminderPermission) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isGranted = status === 'granted';
  return (
    <>
      <ListRow
        icon={isGranted ? 'bell' : 'bell-off'}
        tone={isGranted ? 'accent' : 'warning'}
        title={t('calendar.reminders.title')}
        subtitle={t(`calendar.reminders.status.${status}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('calendar.reminders.title')} onClose={() => setIsOpen(false)}>
        <AppText color="secondary">{t('calendar.reminders.explanation')}</AppText>
        {status !== 'undetermined' && (
          <Notice
            tone={isGranted ? 'success' : 'warning'}
            message={t(`calendar.reminders.${status}`)}
          />
        )}
        <Button
          variant={isGranted ? 'secondary' : 'primary'}
          label={t(`calendar.reminders.${status === 'undetermined' ? 'turnOn' : 'openSettings'}`)}
          onPress={onChange}
        />
      </Sheet>
    </>
  );
}
