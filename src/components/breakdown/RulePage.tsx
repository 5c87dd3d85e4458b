import {useTranslation} from 'react-i18next';
import {RULE_SOURCES, type Rule} from '../../../domain/tax/calculation/rules';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';

export function RulePage({rule}: {rule: Rule}) {
  const {t} = useTranslation();
  return (
    <>
      <TermText>{t(`breakdown.rules.${rule}.explanation`)}</TermText>
      <Notice
        tone="neutral"
        icon="book-open"
        title={t('breakdown.legalSource')}
        message={RULE_SOURCES[rule]}
      />
    </>
  );
}
