import type {ProfilePart} from '../../../domain/taxProfile/questionnaire';
import {ProfileEditContainer} from '../../containers/taxProfile/ProfileEditContainer';
import {SetupContainer} from '../../containers/taxProfile/SetupContainer';
import {TaxProfileContainer} from '../../containers/taxProfile/TaxProfileContainer';
import {RootStack} from '../RootStack';

export type TaxProfileParams = {
  Setup: undefined;
  TaxProfile: undefined;
  TaxProfileEdit: {part: ProfilePart};
  OpeningFigures: undefined;
};

/** Shown instead of the tabs while the user has no tax profile. */
export const setupRoutes = <RootStack.Screen name="Setup" component={SetupContainer} />;

/** Includes setup, which stays mounted after saving the profile so that it can open the next route. */
export const taxProfileRoutes = (
  <>
    {setupRoutes}
    <RootStack.Screen name="TaxProfile" component={TaxProfileContainer} />
    <RootStack.Screen name="TaxProfileEdit" component={ProfileEditContainer} />
    <RootStack.Screen name="OpeningFigures" component={ProfileEditContainer} />
  </>
);
