import {Children, Fragment, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {Touchable} from './Touchable';

export function Card({
  children,
  gap = 8,
  onPress,
}: PropsWithChildren<{gap?: number; onPress?: () => void}>) {
  const styles = useStyles();
  const style = [styles.surface, styles.padded, {gap}];
  return onPress ? (
    <Touchable style={style} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    surface: {
      paddingHorizontal: SIZE.cardPadding,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    padded: {paddingVertical: SIZE.cardPadding},
    divider: {height: 1, backgroundColor: colors.border},
  }),
);
