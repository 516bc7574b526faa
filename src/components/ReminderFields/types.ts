import type { ScheduleDraft } from '../../reminders/scheduleForm';
import type { FieldErrors } from '../../utils/checks';

export interface ScheduleProps {
  draft: ScheduleDraft;
  errors: FieldErrors;
  onChange: (changes: Partial<ScheduleDraft>) => void;
}
