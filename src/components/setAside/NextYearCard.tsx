import {useTranslation} from 'react-i18next';
import type {SetAsidePlan} from '../../../domain/setAside/setAsidePlan';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

interface Props {
  nextYear: SetAsidePlan['nextYear'];
  onShowBreakdown: ShowBreakdown;
}

export function NextYearCard({nextYear: {acconti, fixedInps, vatAcconto}, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  return (
    <Card gap={2}>
      <AppText role="heading" variant="bodyStrong">
        {t('setAside.nextYear.title')}
      </AppText>
      <FigureRow
        calculation={acconti}
        caption={t(
          `setAside.nextYear.${acconti.amountCents > 0 ? 'accontiHint' : 'noAccontiHint'}`,
        )}
        onShowBreakdown={onShowBreakdown}
      />
      {[fixedInps, vatAcconto]
        .filter(calculation => calculation.amountCents > 0)
        .map(calculation => (
          <FigureRow
            key={calculation.label}
            calculation={calculation}
            caption={t('setAside.nextYear.unsavedHint')}
            onShowBreakdown={onShowBreakdown}
          />
        ))}
    </Card>
  );
}
