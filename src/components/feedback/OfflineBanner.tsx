import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Row} from '../common/Stack';

export function OfflineBanner() {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="cloud-off" size={14} />
      <AppText variant="caption">{t('common.offline')}</AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    banner: {paddingHorizontal: 12, paddingVertical: 6, backgroundColor: colors.track},
  }),
);
