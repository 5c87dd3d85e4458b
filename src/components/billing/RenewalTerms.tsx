import {useTranslation} from 'react-i18next';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Column, Row} from '../common/Stack';

interface Props {
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
}

export function RenewalTerms({onOpenTerms, onOpenPrivacy}: Props) {
  const {t} = useTranslation();
  return (
    <Column>
      <AppText variant="caption" color="secondary" align="center">
        {t('billing.terms.renewal')}
      </AppText>
      <Row gap={24} justify="center" wrap>
        <Button variant="link" label={t('billing.terms.termsOfUse')} onPress={onOpenTerms} />
        <Button variant="link" label={t('billing.terms.privacy')} onPress={onOpenPrivacy} />
      </Row>
    </Column>
  );
}
