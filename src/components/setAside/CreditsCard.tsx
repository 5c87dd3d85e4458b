import {useTranslation} from 'react-i18next';
import {explainCreditToClaim, type CreditToClaim} from '../../../domain/tax/schedule/credits';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';

interface Props {
  credits: readonly CreditToClaim[];
  onShowBreakdown: ShowBreakdown;
  onClaim: (credit: CreditToClaim) => void;
}

export function CreditsCard({credits, onShowBreakdown, onClaim}: Props) {
  const {t} = useTranslation();
  const {getRowName} = useDeadlineNames();
  return (
    credits.length > 0 && (
      <Card gap={2}>
        <AppText role="heading" variant="bodyStrong">
          {t('setAside.credits.title')}
        </AppText>
        <TermText variant="caption" color="secondary">
          {t('setAside.credits.message')}
        </TermText>
        {credits.map(credit => (
          <Column key={credit.row.id} gap={2}>
            <FigureRow
              label={getRowName(credit.row.key)}
              calculation={explainCreditToClaim(credit)}
              onShowBreakdown={onShowBreakdown}
            />
            <Button
              variant="secondary"
              icon="check"
              label={t('setAside.credits.action')}
              onPress={() => onClaim(credit)}
            />
          </Column>
        ))}
      </Card>
    )
  );
}
