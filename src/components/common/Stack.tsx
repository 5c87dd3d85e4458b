import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({gap, align, justify, flex, style, ...props}: Props) {
  return (
    <View
      {...props}
      style={[
        {rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify, flex},
        style,
      ]}
    />
  );
}

export function Row({gap = 8, align = 'center', wrap, style, ...props}: Props & {wrap?: boolean}) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
