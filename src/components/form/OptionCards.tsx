import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOverlays} from '../../contexts/OverlayContext';
import {TERMS} from '../../i18n/glossary/terms';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Column} from '../common/Stack';
import {Touchable} from '../common/Touchable';
import type {ChoicesProps} from './ChoiceChips';
import {SelectionMark} from './SelectionMark';

export function OptionCards<Value>({label, options, value, onChange}: ChoicesProps<Value>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {showTerm} = useOverlays();
  return (
    <Column role="radiogroup" aria-label={label} gap={10}>
      {options.map(({termId, ...option}) => {
        const isSelected = option.value === value;
        return (
          <View key={option.label} style={[styles.card, isSelected && styles.selected]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              style={styles.choice}
              onPress={() => onChange(option.value)}>
              <SelectionMark shape="circle" isSelected={isSelected} />
              <Column flex={1} gap={2}>
                <AppText variant="bodyStrong">{option.label}</AppText>
                {option.description !== undefined && (
                  <AppText variant="caption" color="secondary">
                    {option.description}
                  </AppText>
                )}
              </Column>
            </Touchable>
            {termId && (
              <IconButton
                variant="accent"
                icon="help-circle"
                label={t('common.explainTerm', {term: TERMS[termId][0]})}
                onPress={() => showTerm(termId)}
              />
            )}
          </View>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingRight: 14,
      borderWidth: 2,
      borderColor: colors.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    selected: {borderColor: colors.progress},
    choice: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: 14,
      paddingVertical: 13,
    },
  }),
);
