import {memo, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import type {GuideTargetId} from '../../domain/guide/guideSteps';
import {SegmentedControl} from '../components/common/SegmentedControl';
import type {common} from '../i18n/en/common';
import type {SectionProps} from './types';

interface Props<Section> {
  route: {params: {section: Section}};
  navigation: {setParams: (params: {section: Section}) => void};
}

/** Creates a bottom tab that shows the container named by its `section` route parameter. */
export function createSectionedTab<Section extends keyof typeof common.sections>(
  containers: Record<Section, ComponentType<SectionProps>>,
  guideTargetIds: Partial<Record<NoInfer<Section>, GuideTargetId>> = {},
) {
  const sections = Object.keys(containers) as Section[];

  function SectionedTab({route, navigation}: Props<Section>) {
    const {t} = useTranslation();
    const labels = t('common.sections', {returnObjects: true});
    const Container: ComponentType<SectionProps> = containers[route.params.section];
    return (
      <Container
        sectionTabs={
          <SegmentedControl
            surface="header"
            options={sections.map(section => ({
              value: section,
              label: labels[section],
              guideTargetId: guideTargetIds[section],
            }))}
            value={route.params.section}
            onChange={section => navigation.setParams({section})}
          />
        }
      />
    );
  }

  // Each tap on the tab creates a new `route`, also when its section stays the same.
  return memo(
    SectionedTab,
    (previous, next) => previous.route.params.section === next.route.params.section,
  );
}
