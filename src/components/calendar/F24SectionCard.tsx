import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {listF24Values, type F24Section} from '../../../domain/calendar/f24Form';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {Card, Divider} from '../common/Card';
import {CopyButton} from '../common/CopyButton';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {F24ValueButton} from './F24ValueButton';
import {useF24Text} from './useF24Text';

interface Props {
  section: F24Section;
  onShowBreakdown: ShowBreakdown;
}

export function F24SectionCard({section, onShowBreakdown}: Props) {
  const {t} = useTranslation();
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
            <FigureRow
              label={getLineName(line)}
              calculation={line.amount}
              isTotal
              onShowBreakdown={onShowBreakdown}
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
