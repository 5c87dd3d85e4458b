import {useTranslation} from 'react-i18next';
import type {GuidePosition} from '../../../domain/guide/guideState';
import {useIsGuideOpen} from '../../contexts/GuideContext';
import {Button} from '../common/Button';

export interface GuideEntry {
  /** Null when the guide would start from its first step. */
  savedPosition: GuidePosition | null;
  onOpen: () => void;
}

export function GuideButton({savedPosition, onOpen}: GuideEntry) {
  const {t} = useTranslation();
  const isOpen = useIsGuideOpen();
  return (
    <Button
      variant="header"
      icon="compass"
      label={savedPosition ? t('guide.resume', {...savedPosition}) : t('guide.title')}
      aria-label={savedPosition ? t('guide.resumeLabel', {...savedPosition}) : undefined}
      disabled={isOpen}
      onPress={onOpen}
    />
  );
}
