import type {SetAside} from '../../../domain/setAside/setAside';
import type {Tone} from '../../styles/theme';
import type {IconName} from '../common/Icon';

export const TRANSFER_STATUS_STYLES = {
  pending: {icon: 'clock', tone: 'warning'},
  done: {icon: 'check', tone: 'success'},
  failed: {icon: 'alert-circle', tone: 'error'},
} as const satisfies Record<SetAside['status'], {icon: IconName; tone: Tone}>;
