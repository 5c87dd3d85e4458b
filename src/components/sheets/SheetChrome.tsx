import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';

// The library's own parts announce themselves in English. The sheet has a labelled close button.

export function SheetBackdrop({style, ...props}: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[style, useStyles().backdrop]}
    />
  );
}

export function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    backdrop: {backgroundColor: colors.backdrop},
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.card,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: 10,
      marginBottom: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.fieldBorder,
    },
  }),
);
