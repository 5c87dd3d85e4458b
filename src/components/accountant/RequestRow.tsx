import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPeriod} from '../../../domain/accountant/formatPeriod';
import {getShareLink} from '../../../domain/accountant/shareLink';
import {getRomeDate} from '../../../domain/dates/romeTime';
import {useFormatters} from '../../hooks/useFormatters';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Column, Row} from '../common/Stack';
import {RefusalMessage} from '../feedback/SyncStatus';
import {RequestState, type RequestStateProps} from './RequestState';

interface Props extends Omit<RequestStateProps, 'link'> {
  nowMs: number;
  refusalActions: RefusalActions;
  onOpen: (requestId: string) => void;
}

function RequestRowContent({request, syncState, nowMs, refusalActions, onOpen}: Props) {
  const {t} = useTranslation();
  const {locale, formatDate} = useFormatters();
  const link = getShareLink(request, nowMs);
  return (
    <Column gap={4}>
      <Card onPress={() => onOpen(request.id)}>
        <Row>
          <Column flex={1} gap={1}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {request.title}
            </AppText>
            <AppText variant="caption" color="secondary">
              {formatPeriod(request, locale)}
            </AppText>
          </Column>
          <Icon name="chevron-right" size={18} color="controlBorder" />
        </Row>
        <Row wrap>
          <RequestState request={request} link={link} syncState={syncState} />
          {link?.isActive && (
            <AppText variant="caption" color="secondary">
              {t('accountant.activeUntil', {
                date: formatDate(getRomeDate(Date.parse(link.endsAt)), 'dayMonth'),
              })}
            </AppText>
          )}
        </Row>
      </Card>
      <RefusalMessage recordId={request.id} syncState={syncState} actions={refusalActions} />
    </Column>
  );
}

export const RequestRow = memo(RequestRowContent);
