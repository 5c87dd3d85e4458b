import {useTranslation} from 'react-i18next';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import {Button} from '../common/Button';
import {Sheet} from '../sheets/Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
}

/** The platform's date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DatePrompt({isOpen, title, onChange, onClose, ...dates}: Props) {
  const {t} = useTranslation();
  const {DatePicker, datePickerPresentation} = useServices();
  const pickerProps = {
    ...dates,
    locale: useFormatters().locale,
    isDark: useTheme().isDark,
    onDismiss: onClose,
  };

  function confirmDate(date: IsoDate) {
    onClose();
    onChange(date);
  }

  if (datePickerPresentation === 'dialog') {
    return isOpen && <DatePicker {...pickerProps} onChange={confirmDate} />;
  }
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <DatePicker {...pickerProps} onChange={onChange} />
      <Button label={t('common.done')} onPress={() => confirmDate(dates.value)} />
    </Sheet>
  );
}
