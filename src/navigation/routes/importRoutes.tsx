import type {Upload} from '../../../domain/imports/contracts';
import type {Omissions} from '../../../domain/imports/plan/omissions';
import {ImportFilesContainer} from '../../containers/imports/ImportFilesContainer';
import {ImportStartContainer} from '../../containers/imports/ImportStartContainer';
import {OmissionsContainer} from '../../containers/imports/OmissionsContainer';
import {RootStack} from '../RootStack';

export type ImportParams = {
  Import: undefined;
  // An unconfirmed import is in no store, so these routes carry its data, which ends with them.
  ImportFiles: {uploads: Upload[]};
  ImportOmissions: Omissions;
};

export const importRoutes = (
  <>
    <RootStack.Screen name="Import" component={ImportStartContainer} />
    <RootStack.Screen name="ImportFiles" component={ImportFilesContainer} />
    <RootStack.Screen name="ImportOmissions" component={OmissionsContainer} />
  </>
);
