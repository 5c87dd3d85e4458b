import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorDetails, type ErrorDetails} from '../../../domain/errors/AppError';
import {getErrorText} from '../../i18n/errors';
import type {ButtonAction} from '../common/Button';
import type {IconName} from '../common/Icon';

export interface ToastContent {
  message: string;
  action?: ButtonAction;
  /** Replaces the check mark when the message is not a success. */
  icon?: IconName;
  error?: ErrorDetails;
}

function presentToast(content: ToastContent) {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action || content.error ? 7000 : 2500,
  });
}

export function showToast(message: string, action?: ButtonAction, icon?: IconName): void {
  presentToast({message, action, icon});
}

export function hideToast(): void {
  Toast.hide();
}

/** For a failure that has no field or row to appear beside. */
export function showErrorToast(thrownError: unknown): void {
  const error = getErrorDetails(thrownError);
  presentToast({message: getErrorText(error).message, icon: 'alert-circle', error});
}
