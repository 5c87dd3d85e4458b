import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {FocusedStatusBar} from '../layout/FocusedStatusBar';

/** The props that every step of taking a photo shares. */
export interface CaptureStepProps {
  title: string;
  isBusy: boolean;
  error: ErrorDetails | null;
  onClose: () => void;
}

interface Props extends PropsWithChildren, Omit<CaptureStepProps, 'isBusy'> {
  hint: string;
  controls: ReactNode;
}

/** The dark screen around a viewfinder or a photo. */
export function CameraFrame({title, hint, error, controls, onClose, children}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <FocusedStatusBar surface="header" />
      <Row gap={12} style={styles.header}>
        <IconButton variant="header" icon="x" label={t('common.close')} onPress={onClose} />
        <AppText role="heading" variant="heading" color="onHeader">
          {title}
        </AppText>
      </Row>
      <View style={styles.picture}>{children}</View>
      <Column gap={14} style={styles.footer}>
        {error ? (
          <Card>
            <ErrorMessage error={error} />
          </Card>
        ) : (
          <AppText variant="detail" color="onHeaderSecondary" align="center">
            {hint}
          </AppText>
        )}
        <View style={styles.controls}>{controls}</View>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.backdrop},
    header: {padding: 12},
    picture: {flex: 1, marginHorizontal: 12, overflow: 'hidden', borderRadius: RADIUS.sheet},
    footer: {paddingHorizontal: SIZE.gutter, paddingVertical: 16},
    controls: {minHeight: 76, justifyContent: 'center'},
  }),
);
