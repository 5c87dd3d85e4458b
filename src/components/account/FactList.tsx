import {Card} from '../common/Card';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import type {Tone} from '../../styles/theme';

interface Fact {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A card of short explanations, whose tax terms open a gloss. */
export function FactList({facts}: {facts: readonly Fact[]}) {
  return (
    <Card gap={16}>
      {facts.map(({icon, tone, title, message}) => (
        <Row key={title} gap={12} align="flex-start">
          <IconCircle icon={icon} tone={tone} />
          <Column flex={1} gap={1}>
            <TermText variant="bodyStrong">{title}</TermText>
            <TermText variant="detail" color="secondary">
              {message}
            </TermText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
