import {StyleSheet, View} from 'react-native';
import {explainStep, type Calculation} from '../../../domain/tax/calculation/calculation';
import type {ShowBreakdown} from '../breakdown/FigureButton';
import {StepList} from '../breakdown/StepList';
import {ListCard} from '../common/Card';

interface Props {
  target: Calculation;
  onShowBreakdown: ShowBreakdown;
}

export function TargetTermsCard({target, onShowBreakdown}: Props) {
  return (
    <ListCard>
      <View style={styles.terms}>
        <StepList calculation={target} onOpenStep={step => onShowBreakdown(explainStep(step))} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  terms: {paddingVertical: 5},
});
