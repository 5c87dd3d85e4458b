import {useTranslation} from 'react-i18next';
import {toWholePercent} from '../../utils/toWholePercent';
import {ProgressBar} from '../charts/ProgressBar';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Column, Row} from '../common/Stack';

export interface ExportProgress {
  partNumber: number;
  partCount: number;
  /** 0 to 1, over all parts. */
  fraction: number;
}

/** `progress` is null while the server creates the export. */
export function ExportProgressCard({progress}: {progress: ExportProgress | null}) {
  const {t} = useTranslation();
  const label = progress
    ? t('account.export.downloading', {...progress})
    : t('account.export.preparing');
  const fraction = progress?.fraction ?? 0;
  return (
    <Card gap={10}>
      <Row>
        <Column flex={1}>
          <AppText variant="detail">{label}</AppText>
        </Column>
        <AppText variant="detailStrong">{toWholePercent(fraction)}%</AppText>
      </Row>
      <ProgressBar fraction={fraction} label={label} />
    </Card>
  );
}
