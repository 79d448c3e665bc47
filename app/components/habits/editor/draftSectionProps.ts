import type {
  HabitDraft,
  HabitDraftChanges,
  HabitDraftErrors,
} from '../../../domain/habits/habitDraft';

export interface DraftSectionProps {
  draft: HabitDraft;
  errors: HabitDraftErrors;
  onChange(changes: HabitDraftChanges): void;
}
