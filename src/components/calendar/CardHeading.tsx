import type {Tone} from '../../styles/theme';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {Row} from '../common/Stack';
import {TermText} from '../common/TermText';

export function CardHeading({icon, tone, title}: {icon: IconName; tone?: Tone; title: string}) {
  return (
    <Row gap={12}>
      <IconCircle icon={icon} tone={tone} />
      <TermText role="heading" variant="bodyStrong">
        {title}
      </TermText>
    </Row>
  );
}
