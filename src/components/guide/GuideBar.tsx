import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {GuidePosition} from '../../../domain/guide/guideState';
import {AppText} from '../common/AppText';
import {Column, Row} from '../common/Stack';
import {GuideDock} from './GuideDock';

/** Larger text would leave a form no room above the keyboard. */
const MAX_FONT_SCALE = 1.3;

interface Props extends PropsWithChildren {
  position: GuidePosition;
  message: string;
}

/** The docked form of the current step. `children` are its buttons. */
export function GuideBar({position: {stepNumber, stepCount}, message, children}: Props) {
  const {t} = useTranslation();
  return (
    <GuideDock>
      <Row wrap justify="flex-end" style={styles.bar}>
        <Column style={styles.text}>
          <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('guide.position', {stepNumber, stepCount})}
          </AppText>
          <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        </Column>
        <Row>{children}</Row>
      </Row>
    </GuideDock>
  );
}

const styles = StyleSheet.create({
  // Two lines of `message` fit, so that the form below stays still when it changes.
  bar: {minHeight: 62, paddingVertical: 5, paddingHorizontal: 11, alignContent: 'center'},
  // Buttons with large text wrap below the message instead of narrowing it.
  text: {flexGrow: 1, flexBasis: 110},
});
