import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  searchActivities,
  UNLISTED_ACTIVITY,
  type Activity,
} from '../../../domain/taxProfile/activity';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {useFormatters} from '../../hooks/useFormatters';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Column} from '../common/Stack';
import {Notice} from '../feedback/Notice';
import {FieldFrame} from '../form/FieldFrame';
import {SearchBox} from '../form/SearchBox';

const COLLAPSED_ROW_COUNT = 4;

interface Props {
  query: string;
  error: ErrorDetails | null;
  onChangeQuery: (query: string) => void;
  onSelect: (activity: Activity) => void;
}

export function ActivitySearch({query, error, onChangeQuery, onSelect}: Props) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const {atecoCode: typedCode, occupations} = searchActivities(query);
  const visibleOccupations = isExpanded ? occupations : occupations.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Column gap={12}>
      <FieldFrame label={t('taxProfile.activity.label')} error={error}>
        <SearchBox label={t('taxProfile.activity.search')} query={query} onChange={onChangeQuery} />
      </FieldFrame>
      {typedCode === null && occupations.length === 0 ? (
        <Notice
          tone="neutral"
          icon="search"
          title={t('taxProfile.activity.noMatchTitle')}
          message={t('taxProfile.activity.noMatch')}
        />
      ) : (
        <ListCard>
          {typedCode !== null && (
            <ListRow
              title={t('taxProfile.activity.useCode', {code: typedCode})}
              onPress={() => onSelect({occupationId: null, atecoCode: typedCode})}
            />
          )}
          {visibleOccupations.map(({id, name, atecoCode}) => (
            <ListRow
              key={id}
              title={name[locale]}
              subtitle={t('taxProfile.activity.code', {code: atecoCode})}
              onPress={() => onSelect({occupationId: id, atecoCode})}
            />
          ))}
          {visibleOccupations.length < occupations.length && (
            <Button
              variant="link"
              label={t('taxProfile.activity.showAll', {total: occupations.length})}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListCard>
      )}
      <ListCard>
        <ListRow
          title={t('taxProfile.activity.unlisted')}
          subtitle={t('taxProfile.activity.unlistedHint')}
          onPress={() => onSelect(UNLISTED_ACTIVITY)}
        />
      </ListCard>
    </Column>
  );
}
