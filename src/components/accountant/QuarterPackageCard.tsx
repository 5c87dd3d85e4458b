import {useTranslation} from 'react-i18next';
import type {QuarterPackage} from '../../../domain/accountant/quarterPackages';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {IconCircle} from '../common/IconCircle';
import {Column, Row} from '../common/Stack';

export interface PackageActions {
  onReviewPackage: (quarterPackage: QuarterPackage) => void;
  onSendPackage: (quarterPackage: QuarterPackage) => void;
}

interface Props extends PackageActions {
  quarterPackage: QuarterPackage;
}

export function QuarterPackageCard({quarterPackage, onReviewPackage, onSendPackage}: Props) {
  const {t} = useTranslation();
  const {request, review} = quarterPackage;
  const documents = t('accountant.documentCount', {count: review.documentIds.length});
  return (
    <Card gap={14}>
      <Row gap={12} align="flex-start">
        <IconCircle icon="package" tone="success" />
        <Column flex={1} gap={1}>
          <AppText variant="bodyStrong">
            {t('accountant.practice.packageTitle', {title: request.title})}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('accountant.practice.packageContent', {documents, email: request.recipientEmail})}
          </AppText>
          {review.missingItems.map(({reason, count}) => (
            <AppText key={reason} variant="caption" color="warning">
              {t(`accountant.missing.${reason}`, {count})}
            </AppText>
          ))}
        </Column>
      </Row>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('accountant.practice.review')}
          onPress={() => onReviewPackage(quarterPackage)}
        />
        <Button
          icon="send"
          label={t('accountant.practice.send')}
          onPress={() => onSendPackage(quarterPackage)}
        />
      </ButtonRow>
    </Card>
  );
}
