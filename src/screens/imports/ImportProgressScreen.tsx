import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';
import {useTheme} from '../../contexts/ThemeContext';

const PHASE_ICONS = {reading: 'file-text', saving: 'upload-cloud'} as const;

interface Props {
  phase: keyof typeof PHASE_ICONS;
  onClose?: () => void;
}

export function ImportProgressScreen({phase, onClose}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {title, message} = t(`imports.progress.${phase}`, {returnObjects: true});
  return (
    <StackScreen title={t('imports.title')} backIcon="x" onBack={onClose}>
      <EmptyState icon={PHASE_ICONS[phase]} title={title} message={message}>
        <ActivityIndicator aria-label={title} size="large" color={colors.progress} />
      </EmptyState>
    </StackScreen>
  );
}
