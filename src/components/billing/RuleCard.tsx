import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EXAMPLE_INCOME_CENTS} from '../../../domain/billing/transferRule';
import type {IncomeSplit} from '../../../domain/tax/splitIncome';
import {useFormatters} from '../../hooks/useFormatters';
import {SplitBar} from '../charts/SplitBar';
import {ListCard} from '../common/Card';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {SwitchRow} from '../form/SwitchRow';

interface Props {
  isEnabled: boolean;
  /** How `EXAMPLE_INCOME_CENTS` divides. */
  exampleSplit: IncomeSplit;
  onChange: (isEnabled: boolean) => void;
}

export function RuleCard({isEnabled, exampleSplit, onChange}: Props) {
  const {t} = useTranslation();
  const {formatWholeEuros} = useFormatters();
  return (
    <ListCard>
      <SwitchRow
        label={t('billing.automatic.rule')}
        hint={t('billing.automatic.ruleHint')}
        value={isEnabled}
        onChange={onChange}
      />
      <Column gap={8} style={styles.example}>
        <SplitBar
          centsByPart={{yours: exampleSplit.netIncomeCents, tax: exampleSplit.setAsideCents}}
        />
        <TermText variant="caption" color="secondary">
          {t('billing.automatic.ruleExample', {
            share: formatWholeEuros(exampleSplit.setAsideCents),
            income: formatWholeEuros(EXAMPLE_INCOME_CENTS),
          })}
        </TermText>
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  example: {paddingVertical: 14},
});
