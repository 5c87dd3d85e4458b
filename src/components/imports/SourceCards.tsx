import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';
import {Sheet} from '../sheets/Sheet';

const SOURCES = [
  {name: 'statements', icon: 'credit-card', tone: 'success'},
  {name: 'invoices', icon: 'file-text', tone: 'accent'},
] as const;

type SourceName = (typeof SOURCES)[number]['name'];

function SourceSteps({name}: {name: SourceName}) {
  const {t} = useTranslation();
  const {steps, tip} = t(`imports.sources.${name}`, {returnObjects: true});
  return (
    <>
      {steps.map((step, index) => (
        <Row key={step} gap={12} align="flex-start">
          <AppText variant="bodyStrong" color="accent" style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <Column flex={1}>
            <TermText>{step}</TermText>
          </Column>
        </Row>
      ))}
      <Notice message={tip} />
    </>
  );
}

/** The kinds of file that can be imported. Each opens the steps to download one. */
export function SourceCards() {
  const {t} = useTranslation();
  const [openName, setOpenName] = useState<SourceName | null>(null);
  return (
    <>
      <ListCard>
        {SOURCES.map(({name, icon, tone}) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`imports.sources.${name}.title`)}
            subtitle={
              <>
                <AppText variant="caption" color="secondary">
                  {t(`imports.sources.${name}.formats`)}
                </AppText>
                <AppText variant="captionStrong" color="accent">
                  {t('imports.start.whereToFind')}
                </AppText>
              </>
            }
            onPress={() => setOpenName(name)}
          />
        ))}
      </ListCard>
      <Sheet
        isOpen={openName !== null}
        title={openName ? t(`imports.sources.${openName}.title`) : ''}
        onClose={() => setOpenName(null)}>
        {openName && <SourceSteps name={openName} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  stepNumber: {minWidth: 14},
});
