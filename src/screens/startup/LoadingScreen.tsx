import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '../../components/common/Stack';
import {Skeleton} from '../../components/feedback/Skeleton';
import {ListTabScreen} from '../../components/layout/TabScreen';
import {SIZE} from '../../styles/metrics';

/** The outline of Home, shown during the first download of a user's records. */
export function LoadingScreen() {
  const {t} = useTranslation();
  return (
    <ListTabScreen
      header={
        <>
          <Skeleton height={SIZE.touchTarget} width={96} color="headerBorder" />
          <Skeleton height={184} color="headerBorder" />
        </>
      }>
      <Column
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        gap={16}
        style={styles.cards}>
        <Skeleton height={132} />
        <Skeleton height={22} width="45%" />
        <Skeleton height={196} />
      </Column>
    </ListTabScreen>
  );
}

const styles = StyleSheet.create({
  cards: {padding: SIZE.gutter},
});
