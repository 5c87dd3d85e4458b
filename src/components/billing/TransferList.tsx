import {useTranslation} from 'react-i18next';
import type {SetAside} from '../../../domain/setAside/setAside';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {SectionHeader} from '../common/SectionHeader';
import {TRANSFER_STATUS_STYLES} from './transferStatusStyles';

interface Props {
  title: string;
  transfers: readonly SetAside[];
  onOpen: (setAsideId: string) => void;
}

/** A titled card of automatic transfers. Renders nothing without any. */
export function TransferList({title, transfers, onOpen}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  if (transfers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {transfers.map(({id, status, amountCents, date}) => (
          <ListRow
            key={id}
            {...TRANSFER_STATUS_STYLES[status]}
            title={formatAmount(amountCents)}
            subtitle={
              <AppText variant="caption" color="secondary">
                <AppText variant="captionStrong" color={TRANSFER_STATUS_STYLES[status].tone}>
                  {t(`billing.transfer.statuses.${status}`)}
                </AppText>
                {` · ${formatDate(date, 'medium')}`}
              </AppText>
            }
            onPress={() => onOpen(id)}
          />
        ))}
      </ListCard>
    </>
  );
}
