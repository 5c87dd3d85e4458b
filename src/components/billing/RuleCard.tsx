import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EXAMPLE_INCOME_CENTS} from '../../../domain/billing/transferRule';
import {useFormatters} from '../../hooks/useFormatters';
import {ListCard} from '../common/Card';
import {Icon} from '../common/Icon';
import {Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {SwitchRow} from '../form/SwitchRow';

interface Props {
  isEnabled: boolean;
  /** The tax share of `EXAMPLE_INCOME_CENTS`. */
  exampleShareCents: number;
  onChange: (isEnabled: boolean) => void;
}

export function RuleCard({isEnabled, exampleShareCents, onChange}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return (
    <ListCard>
      <SwitchRow
        label={t('billing.automatic.rule')}
        hint={t('billing.automatic.ruleHint')}
        value={isEnabled}
        onChange={onChange}
      />
      <Row gap={10} style={styles.example}>
        <Icon name="pie-chart" size={16} color="warning" />
        <TermText variant="caption" color="secondary">
          {t('billing.automatic.ruleExample', {
            share: formatAmount(exampleShareCents, {precision: 'euro'}),
            income: formatAmount(EXAMPLE_INCOME_CENTS, {precision: 'euro'}),
          })}
        </TermText>
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  example: {paddingVertical: 12},
});
