import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listF24Values, type F24Section} from '../../../domain/calendar/f24Form';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Card, Divider} from '../common/Card';
import {CopyButton} from '../common/CopyButton';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {F24ValueButton} from './F24ValueButton';
import {useF24Text} from './useF24Text';

interface Props {
  section: F24Section;
  onExplain: (calculation: Calculation) => void;
}

export function F24SectionCard({section, onExplain}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {getLineName, formatSection} = useF24Text();
  const title = t(`calendar.f24.sections.${section.name}`);
  return (
    <Card gap={14}>
      <Row justify="space-between">
        <TermText role="heading" variant="label" color="accent">
          {title}
        </TermText>
        <CopyButton name={title} text={formatSection(section)} />
      </Row>
      {section.lines.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <Column style={styles.line}>
            <AmountRow
              label={getLineName(line)}
              value={formatAmount(line.amount.amountCents)}
              isTotal
              onPress={() => onExplain(line.amount)}
            />
            <Row gap={6} align="flex-end" wrap>
              {listF24Values(line).map(value => (
                <F24ValueButton key={value.field} {...value} />
              ))}
            </Row>
          </Column>
        </Fragment>
      ))}
      {section.externalFields.map(field => (
        <TermText key={field} variant="caption" color="secondary">
          {t(`calendar.f24.externalFields.${field}`)}
        </TermText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {marginTop: -10},
});
