import {useTranslation} from 'react-i18next';
import type {Assumption} from '../../../domain/tax/notices';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Button} from '../common/Button';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Sheet} from '../sheets/Sheet';

interface Props {
  isOpen: boolean;
  assumptions: readonly Assumption[];
  onConfirm: () => void;
  onEdit: () => void;
  onClose: () => void;
}

export function AssumptionsSheet({isOpen, assumptions, onConfirm, onEdit, onClose}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const year = assumptions[0]?.taxYear;
  return (
    <Sheet isOpen={isOpen} title={t('home.notices.assumptions.title', {year})} onClose={onClose}>
      <TermText variant="detail" color="secondary">
        {t('home.notices.assumptions.message', {year})}
      </TermText>
      <Column>
        {assumptions.map(({field, amountCents}) => (
          <AmountRow
            key={field}
            label={t(`home.notices.assumptions.${field}`, {year})}
            value={formatAmount(amountCents)}
          />
        ))}
      </Column>
      <Button label={t('home.notices.assumptions.change')} onPress={onEdit} />
      <Button
        variant="secondary"
        label={t('home.notices.assumptions.confirm')}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
