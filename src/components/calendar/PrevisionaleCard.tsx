import {useTranslation} from 'react-i18next';
import type {PrevisionaleWarning} from '../../../domain/tax/previsionale';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';
import {CardHeading} from './CardHeading';

interface Props {
  warning: PrevisionaleWarning;
  onShowBreakdown: ShowBreakdown;
  onEnterAmounts: () => void;
}

export function PrevisionaleCard({warning, onShowBreakdown, onEnterAmounts}: Props) {
  const {t} = useTranslation();
  const {formatPercent, formatWholeEuros} = useFormatters();
  return (
    <Card>
      <CardHeading icon="trending-down" title={t('calendar.previsionale.title')} />
      <TermText variant="detail" color="secondary">
        {t('calendar.previsionale.explanation', {
          revenue: formatWholeEuros(warning.projectedRevenueCents),
          amount: formatWholeEuros(warning.reducibleCents),
        })}
      </TermText>
      <Column>
        {warning.excesses.map(({levy, accontiCents, likelyCents, reducible}) => (
          <FigureRow
            key={levy}
            label={t('calendar.previsionale.reducible', {levy: t(`calendar.levies.${levy}`)})}
            caption={t('calendar.previsionale.comparison', {
              acconti: formatWholeEuros(accontiCents),
              likely: formatWholeEuros(likelyCents),
            })}
            calculation={reducible}
            onShowBreakdown={onShowBreakdown}
          />
        ))}
      </Column>
      <Notice
        tone="warning"
        message={t('calendar.previsionale.risk', {rate: formatPercent(warning.penaltyRate)})}
      />
      <Button
        variant="secondary"
        label={t('calendar.previsionale.action')}
        onPress={onEnterAmounts}
      />
    </Card>
  );
}
