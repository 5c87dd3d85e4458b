import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Logo} from '../common/Logo';
import {Column, Row} from '../common/Stack';
import {HeaderGradient} from '../layout/HeaderGradient';

export function TargetCard({targetCents, caption}: {targetCents: number; caption: string}) {
  const {t} = useTranslation();
  return (
    <Column gap={2} style={useStyles().card}>
      <HeaderGradient />
      <Row justify="space-between">
        <AppText variant="label" color="onHeaderSecondary">
          {t('taxProfile.result.target')}
        </AppText>
        <Logo size={24} />
      </Row>
      <AmountText amountCents={targetCents} color="onHeader" widthShare={0.7} />
      <AppText variant="detail" color="onHeaderSecondary">
        {caption}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {
      padding: SIZE.gutter,
      borderRadius: RADIUS.panel,
      overflow: 'hidden',
      backgroundColor: colors.headerEnd,
    },
  }),
);
