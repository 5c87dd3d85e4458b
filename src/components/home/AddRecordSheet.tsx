import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../sheets/OptionSheet';

const CHOICES = [
  {value: 'income', icon: 'arrow-down-left', tone: 'success', guideTargetId: 'incomeChoice'},
  {value: 'expense', icon: 'arrow-up-right', tone: 'pink'},
  {value: 'receipt', icon: 'camera', tone: 'accent'},
] as const;

export type AddChoice = (typeof CHOICES)[number]['value'];

interface Props {
  isOpen: boolean;
  onSelect: (choice: AddChoice) => void;
  onClose: () => void;
}

export function AddRecordSheet(props: Props) {
  const {t} = useTranslation();
  const options = CHOICES.map(choice => ({
    ...choice,
    label: t(`home.add.${choice.value}`),
    description: t(`home.add.${choice.value}Hint`),
  }));
  return <OptionSheet {...props} title={t('home.add.action')} options={options} />;
}
