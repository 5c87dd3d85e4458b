import {useState} from 'react';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import type {YearRules} from '../../../domain/tax/estimate/yearRules';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {WhatIfScreen} from '../../screens/setAside/WhatIfScreen';
import {BreakdownContainer} from '../breakdown/BreakdownContainer';

export function WhatIfContainer({navigation}: RootScreenProps<'WhatIf'>) {
  const position = useTaxPosition();
  const [breakdown, setBreakdown] = useState<{calculation: Calculation; rules: YearRules} | null>(
    null,
  );
  return (
    <>
      <WhatIfScreen
        position={position}
        onShowBreakdown={(calculation, rules) => setBreakdown({calculation, rules})}
        onBack={navigation.goBack}
      />
      <BreakdownContainer
        calculation={breakdown?.calculation ?? null}
        simulatedRules={breakdown?.rules}
        onClose={() => setBreakdown(null)}
      />
    </>
  );
}
