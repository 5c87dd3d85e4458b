import {StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import type {Option} from '../form/Option';
import {GuideTarget} from '../guide/GuideTarget';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  page: {selected: 'onTint', unselected: 'secondary'},
  header: {selected: 'headerStart', unselected: 'onHeader'},
} as const;

interface Props<Value> {
  options: readonly Pick<Option<Value>, 'value' | 'label' | 'guideTargetId'>[];
  value: Value;
  onChange: (value: Value) => void;
  surface?: keyof typeof LABEL_COLORS;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  surface = 'page',
}: Props<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="tablist" style={[styles.track, styles[`${surface}Track`]]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, options.length === 2 && styles.half]}
            onPress={() => onChange(option.value)}>
            <GuideTarget
              id={!isSelected && option.guideTargetId}
              style={[styles.thumb, isSelected && styles[`${surface}Thumb`]]}>
              <AppText
                variant={isNarrow ? 'captionStrong' : 'detailStrong'}
                color={LABEL_COLORS[surface][isSelected ? 'selected' : 'unselected']}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {option.label}
              </AppText>
            </GuideTarget>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    track: {flexDirection: 'row', borderRadius: RADIUS.card},
    pageTrack: {backgroundColor: colors.track},
    headerTrack: {backgroundColor: colors.headerPanel},
    segment: {flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget, padding: 4},
    half: {flexBasis: 0},
    thumb: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip},
    pageThumb: {backgroundColor: colors.selectedSegment},
    headerThumb: {backgroundColor: colors.onHeader},
  }),
);
