import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Skeleton} from '../feedback/Skeleton';
import type {MediaImage} from './MediaImage';

const WINDOW_HEIGHT_SHARE = 0.22;

/** A photo that opens at full size, with its loading and error states. */
export function PhotoPreview({image}: {image: MediaImage}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  if (image.error) {
    return (
      <Card gap={0}>
        <ErrorMessage error={image.error} />
        <Button
          variant="link"
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={image.onRetry}
        />
      </Card>
    );
  }
  if (image.uri === null) {
    return <Skeleton height={height} />;
  }
  return (
    <Touchable
      aria-label={t('receipts.attachment.enlarge')}
      style={[styles.frame, {height}]}
      onPress={image.onEnlarge}>
      <Image source={{uri: image.uri}} resizeMode="contain" style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <Icon name="zoom-in" size={18} color="accent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    frame: {overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.track},
    badge: {
      position: 'absolute',
      right: 10,
      bottom: 10,
      padding: 9,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
    },
  }),
);
