import { z } from 'zod';
import { idSchema } from '../common/id';
import { createTextSchema } from '../common/text';
import { dateKeySchema, timestampSchema } from '../time/calendar';

const MAX_TITLE_LENGTH = 200;

export const taskSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH, 'Type a title for the task.'),
  done: z.boolean(),
  dueDate: dateKeySchema.nullable(),
  createdAt: timestampSchema,
  doneAt: timestampSchema.nullable(),
});

export type Task = z.infer<typeof taskSchema>;

/** The fields that the user enters. */
export type TaskDraft = Pick<Task, 'title' | 'dueDate'>;

export const EMPTY_TASK_DRAFT: TaskDraft = { title: '', dueDate: null };
