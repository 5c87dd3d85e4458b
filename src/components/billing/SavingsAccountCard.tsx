import {useTranslation} from 'react-i18next';
import {abbreviateIban} from '../../../domain/billing/formatIban';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';

export function SavingsAccountCard({iban, onEdit}: {iban: string; onEdit: () => void}) {
  const {t} = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="shield"
        title={t('billing.savingsAccount.title')}
        subtitle={abbreviateIban(iban)}
        onPress={onEdit}
      />
    </ListCard>
  );
}
