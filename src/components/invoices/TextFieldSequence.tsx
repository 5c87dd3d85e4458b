import type {ComponentProps} from 'react';
import {useFormContext, useFormState, type FieldPath, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SIZE} from '../../styles/metrics';
import {TextField} from '../form/TextField';

/** The longest text that a client or issuer record stores. */
const DEFAULT_MAX_LENGTH = 300;

export type SequenceField<Values extends FieldValues> = Omit<
  ComponentProps<typeof TextField>,
  'control' | 'name'
> & {
  name: FieldPath<Values>;
  width?: 'third' | 'half' | 'twoThirds' | 'full';
};

/** Text fields of the enclosing FormProvider. The return key moves from each to the next. */
export function TextFieldSequence<Values extends FieldValues>({
  fields,
}: {
  fields: SequenceField<Values>[];
}) {
  const {control, setFocus, getFieldState} = useFormContext<Values>();
  const formState = useFormState({control});
  return (
    <View style={styles.grid}>
      {fields.map(({width = 'full', ...field}, index) => {
        const nextField = fields[index + 1];
        // A third of a row has no room for an error message.
        const needsFullWidth = width === 'third' && getFieldState(field.name, formState).invalid;
        return (
          <View key={field.name} style={needsFullWidth ? styles.full : styles[width]}>
            <TextField
              control={control}
              maxLength={DEFAULT_MAX_LENGTH}
              {...(nextField && {
                returnKeyType: 'next',
                submitBehavior: 'submit',
                onSubmitEditing: () => setFocus(nextField.name),
              })}
              {...field}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: SIZE.fieldGap},
  full: {width: '100%'},
  // Each starts below its share to leave room for the gap, and then grows.
  third: {width: '30%', flexGrow: 1},
  half: {width: '45%', flexGrow: 1},
  twoThirds: {width: '60%', flexGrow: 1},
});
