import {useTranslation} from 'react-i18next';
import type {Filing} from '../../../domain/calendar/filings';
import {Card} from '../common/Card';
import {TermText} from '../common/TermText';
import {CardHeading} from './CardHeading';

export function FilingCard({filing: {kind, taxYear, quarter}}: {filing: Filing}) {
  const {t} = useTranslation();
  return (
    <Card>
      <CardHeading
        icon="send"
        title={t(`calendar.filings.${kind}.title`, {year: taxYear, quarter})}
      />
      <TermText variant="detail" color="secondary">
        {t(`calendar.filings.${kind}.message`)}
      </TermText>
    </Card>
  );
}
