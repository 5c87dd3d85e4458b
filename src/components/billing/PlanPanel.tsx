import {useTranslation} from 'react-i18next';
import type {User} from '../../../domain/account/user';
import {getPlanStatus} from '../../../domain/billing/planStatus';
import {getRomeDate} from '../../../domain/dates/romeTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {Logo} from '../common/Logo';
import {Column, Row} from '../common/Stack';
import {HeaderPanel} from '../layout/HeaderPanel';

function usePlanSummary(account: User): string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const status = getPlanStatus(account);
  if (!account.subscription || status === 'free') {
    return t(`billing.plan.withoutSubscription.${account.plan}`);
  }
  const date = formatDate(getRomeDate(Date.parse(account.subscription.expiresAt)), 'medium');
  return t(`billing.plan.summaries.${status}`, {date});
}

export function PlanPanel({account}: {account: User}) {
  const {t} = useTranslation();
  const summary = usePlanSummary(account);
  const isNarrow = useIsNarrow();
  return (
    <HeaderPanel>
      <Row gap={14}>
        <Logo size={44} />
        <Column flex={1} gap={2} align="flex-start">
          {account.plan === 'premium' && <Chip tone="success" label={t('billing.plan.current')} />}
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} color="onHeader">
            {t('billing.plan.name')}
          </AppText>
          <AppText variant="detail" color="onHeaderSecondary">
            {summary}
          </AppText>
        </Column>
      </Row>
    </HeaderPanel>
  );
}
