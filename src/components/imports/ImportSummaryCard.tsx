import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportPreview} from '../../../domain/imports/plan/previewImport';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Column, Row} from '../common/Stack';
import {HeaderGradient} from '../layout/HeaderGradient';

function Total({
  label,
  amountCents,
  align,
}: {
  label: string;
  amountCents: number;
  align: 'left' | 'right';
}) {
  return (
    <Column>
      <AppText variant="caption" color="onHeaderSecondary" align={align}>
        {label}
      </AppText>
      <AmountText
        variant="section"
        color="onHeader"
        align={align}
        widthShare={0.36}
        amountCents={amountCents}
      />
    </Column>
  );
}

/** The effect of an import on the target, and the totals that cause it. */
export function ImportSummaryCard({label, preview}: {label: string; preview: ImportPreview}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {targetAfterCents, targetChangeCents, incomeCents, expenseCents} = preview;
  return (
    <View style={styles.card}>
      <HeaderGradient />
      <Column>
        <AppText variant="label" color="onHeaderSecondary">
          {label}
        </AppText>
        <AmountText color="onHeader" widthShare={0.72} amountCents={targetAfterCents} />
        <AppText variant="caption" color="onHeaderSecondary">
          {targetChangeCents === 0
            ? t('imports.summary.unchanged')
            : t('imports.summary.change', {
                amount: formatAmount(targetChangeCents, {hasPlusSign: true}),
              })}
        </AppText>
      </Column>
      <Row align="flex-start" justify="space-between" style={styles.totals}>
        <Total align="left" label={t('imports.summary.income')} amountCents={incomeCents} />
        <Total align="right" label={t('imports.summary.expenses')} amountCents={expenseCents} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {
      gap: 12,
      paddingHorizontal: 18,
      paddingVertical: 16,
      borderRadius: RADIUS.panel,
      overflow: 'hidden',
      backgroundColor: colors.headerEnd,
    },
    totals: {paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.headerBorder},
  }),
);
