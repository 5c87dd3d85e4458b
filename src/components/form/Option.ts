import type {GuideTargetId} from '../../../domain/guide/guideSteps';
import type {TermId} from '../../i18n/glossary/terms';
import type {Tone} from '../../styles/theme';
import type {IconName} from '../common/Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Adds a help icon that opens this term's gloss, in option cards. */
  termId?: TermId;
  /** Marks the option for the guide, in option sheets and segmented controls. */
  guideTargetId?: GuideTargetId | false;
}
