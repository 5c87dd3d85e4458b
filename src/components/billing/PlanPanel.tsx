import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {User} from '../../../domain/account/user';
import {getPlanStatus} from '../../../domain/billing/planStatus';
import {getRomeDate} from '../../../domain/dates/romeTime';
import {useFormatters} from '../../hooks/useFormatters';
import {NARROW_WIDTH} from '../../styles/metrics';
import {AppText} from '../common/AppText';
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
  const date = formatDate(getRomeDate(Date.parse(account.subscription.expiresAt)));
  return t(`billing.plan.summaries.${status}`, {date});
}

export function PlanPanel({account}: {account: User}) {
  const {t} = useTranslation();
  const summary = usePlanSummary(account);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <HeaderPanel>
      <Row gap={14}>
        <Logo size={44} />
        <Column flex={1} gap={2}>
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
