import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {buildProfileChange} from '../../../domain/taxProfile/profileChange';
import {useDeadlineNames} from '../../hooks/useDeadlineNames';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {Row} from '../common/Stack';
import {Notice} from '../feedback/Notice';
import {CheckboxRow} from '../form/CheckboxRow';
import type {StepProps} from './StepProps';

export function PastDeadlinesStep({questionnaire, form, answers}: StepProps) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const {getEntryTitle} = useDeadlineNames();
  const {pastDeadlines} = useMemo(
    () => buildProfileChange(questionnaire, answers),
    [questionnaire, answers],
  );

  function setPaid(entryId: string, isPaid: boolean) {
    const otherIds = answers.opening.unpaidEntryIds.filter(id => id !== entryId);
    form.setValue('opening.unpaidEntryIds', isPaid ? otherIds : [...otherIds, entryId]);
  }

  return (
    <>
      <ListCard>
        {pastDeadlines.map(({entry, payment}) => (
          <CheckboxRow
            key={entry.id}
            title={getEntryTitle(entry)}
            subtitle={
              <Row gap={6} justify="space-between" wrap>
                <AppText variant="caption" color={payment ? 'secondary' : 'error'}>
                  {t(`taxProfile.pastDeadlines.${payment ? 'paid' : 'unpaid'}`, {
                    date: formatDate(entry.date, 'medium'),
                  })}
                </AppText>
                <AppText variant="detailStrong">{formatAmount(entry.total.amountCents)}</AppText>
              </Row>
            }
            isChecked={payment !== null}
            onChange={isPaid => setPaid(entry.id, isPaid)}
          />
        ))}
      </ListCard>
      <Notice message={t('taxProfile.pastDeadlines.notice')} />
    </>
  );
}
