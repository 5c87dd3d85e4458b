import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {IconCircle} from '../common/IconCircle';
import {Column, Row} from '../common/Stack';
import {GuideDock} from './GuideDock';
import {useAnnouncement} from './useAnnouncement';

export function GuideCompletion({onRestart, onExit}: {onRestart: () => void; onExit: () => void}) {
  const {t} = useTranslation();
  const {title, message, restart} = t('guide.completion', {returnObjects: true});
  useAnnouncement(`${title}. ${message}`);
  return (
    <GuideDock>
      <Column gap={8} style={styles.content}>
        <Row gap={12} align="flex-start">
          <IconCircle icon="award" tone="success" />
          <Column flex={1} gap={2}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            <AppText variant="detail" color="secondary">
              {message}
            </AppText>
          </Column>
        </Row>
        <Row gap={20} justify="flex-end" wrap>
          <Button variant="link" icon="rotate-ccw" label={restart} onPress={onRestart} />
          <Button variant="compact" icon="check" label={t('common.done')} onPress={onExit} />
        </Row>
      </Column>
    </GuideDock>
  );
}

const styles = StyleSheet.create({
  content: {padding: 14, paddingBottom: 12},
});
