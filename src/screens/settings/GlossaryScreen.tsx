import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchBox} from '../../components/form/SearchBox';
import {StackScreen} from '../../components/layout/StackScreen';
import {useOverlays} from '../../contexts/OverlayContext';
import {TERM_IDS, TERMS} from '../../i18n/glossary/terms';
import {toSearchText} from '../../../domain/text/toSearchText';

export function GlossaryScreen({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  const {showTerm} = useOverlays();
  const [query, setQuery] = useState('');
  const termIds = TERM_IDS.filter(termId =>
    toSearchText([...TERMS[termId], t(`glossary.${termId}.gloss`)].join(' ')).includes(
      toSearchText(query),
    ),
  );
  return (
    <StackScreen title={t('settings.links.Glossary.title')} onBack={onBack}>
      <SearchBox label={t('settings.searchGlossary')} query={query} onChange={setQuery} />
      {termIds.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('settings.noTermTitle')}
          message={t('settings.noTermMessage')}
        />
      ) : (
        <ListCard>
          {termIds.map(termId => (
            <ListRow
              key={termId}
              title={TERMS[termId][0]}
              subtitle={
                <AppText variant="caption" color="secondary" numberOfLines={2}>
                  {t(`glossary.${termId}.gloss`)}
                </AppText>
              }
              onPress={() => showTerm(termId)}
            />
          ))}
        </ListCard>
      )}
    </StackScreen>
  );
}
