import {useTranslation} from 'react-i18next';
import type {DocumentKind} from '../../../domain/accountant/accountantRequest';
import type {MissingReason, RequestReview} from '../../../domain/accountant/reviewRequest';
import type {Tone} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import type {IconName} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {SectionHeader} from '../common/SectionHeader';

const KIND_ICONS: Record<DocumentKind, {icon: IconName; tone: Tone}> = {
  invoice: {icon: 'file-text', tone: 'accent'},
  receipt: {icon: 'image', tone: 'pink'},
  transaction: {icon: 'list', tone: 'success'},
  payment: {icon: 'pie-chart', tone: 'warning'},
};

export interface RequestChecklistProps {
  review: RequestReview;
  onOpenKind: (kind: DocumentKind) => void;
  onOpenMissing: (reason: MissingReason) => void;
}

interface Props extends RequestChecklistProps {
  /** A queued send has fixed its documents, so an exclusion would not reach it. */
  isReadOnly: boolean;
}

export function RequestChecklist({review, isReadOnly, onOpenKind, onOpenMissing}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {review.missingItems.length > 0 && (
        <>
          <SectionHeader title={t('accountant.missing.title')} />
          <ListCard>
            {review.missingItems.map(({reason, count}) => (
              <ListRow
                key={reason}
                icon="alert-triangle"
                tone="warning"
                title={t(`accountant.missing.${reason}`, {count})}
                onPress={() => onOpenMissing(reason)}
              />
            ))}
          </ListCard>
        </>
      )}
      <SectionHeader title={t('accountant.request.documents')} />
      <ListCard>
        {review.checklist.map(({kind, selectedCount, matchingCount}) => (
          <ListRow
            key={kind}
            {...KIND_ICONS[kind]}
            title={t(`accountant.kinds.${kind}.name`)}
            subtitle={
              matchingCount > 0
                ? t('accountant.request.selectedCount', {selectedCount, matchingCount})
                : t('accountant.request.noDocuments')
            }
            onPress={matchingCount > 0 && !isReadOnly ? () => onOpenKind(kind) : undefined}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="secondary">
        {t('accountant.request.summaryNote')}
      </AppText>
    </>
  );
}
