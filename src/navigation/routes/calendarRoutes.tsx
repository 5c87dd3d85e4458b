import type {IsoDate} from '../../../domain/dates/isoDate';
import {CustomDeadlineContainer} from '../../containers/calendar/CustomDeadlineContainer';
import {DeadlineContainer} from '../../containers/calendar/DeadlineContainer';
import {InstalmentsContainer} from '../../containers/calendar/InstalmentsContainer';
import {OverrideFormContainer} from '../../containers/calendar/OverrideFormContainer';
import {PaymentFormContainer} from '../../containers/calendar/PaymentFormContainer';
import {RootStack} from '../RootStack';

export type CalendarParams = {
  Deadline: {entryId: string};
  DeadlinePayment: {entryId: string};
  DeadlineOverride: {entryId: string};
  DeadlineInstalments: {entryId: string};
  /** `deadlineId` edits a user-added deadline. `date` presets a new one. */
  CustomDeadline: {deadlineId?: string; date?: IsoDate};
};

export const calendarRoutes = (
  <>
    <RootStack.Screen name="Deadline" component={DeadlineContainer} />
    <RootStack.Screen name="DeadlinePayment" component={PaymentFormContainer} />
    <RootStack.Screen name="DeadlineOverride" component={OverrideFormContainer} />
    <RootStack.Screen name="DeadlineInstalments" component={InstalmentsContainer} />
    <RootStack.Screen name="CustomDeadline" component={CustomDeadlineContainer} />
  </>
);
