import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Column} from '../common/Stack';
import {Illustration} from '../feedback/Illustration';

const STEPS = [
  {name: 'income', icon: 'arrow-down-left', tone: 'success'},
  {name: 'transfer', icon: 'copy', tone: 'warning'},
  {name: 'confirm', icon: 'check', tone: 'accent'},
] as const;

/** Explains automatic set-aside before the user has a savings account. */
export function SetupSteps() {
  const {t} = useTranslation();
  return (
    <Column gap={20} justify="center" style={styles.steps}>
      <Column gap={8} align="center">
        <Illustration icon="repeat" />
        <AppText role="heading" variant="heading" align="center">
          {t('billing.automatic.setup.title')}
        </AppText>
      </Column>
      <ListCard>
        {STEPS.map(({name, icon, tone}) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`billing.automatic.setup.steps.${name}.title`)}
            subtitle={t(`billing.automatic.setup.steps.${name}.description`)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: {flexGrow: 1},
});
