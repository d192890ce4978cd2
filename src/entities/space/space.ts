import * as z from 'zod/mini';
import { idRule, textRule, timestampRule } from '@/shared/lib/field-rules';

export const MAX_SPACES = 1000;

export const spaceNameRule = textRule({
  subject: 'A space’s name',
  max: 40,
  whenBlank: 'Enter a name for the space.',
});

export const spaceSchema = z.object({
  id: idRule,
  name: spaceNameRule,
  sortOrder: z.int('The order is not a whole number.'),
  archived: z.boolean('Archived is not true or false.'),
  createdAt: timestampRule,
});

export type Space = z.infer<typeof spaceSchema>;

export const NO_SPACE = 'No space';

export const spaceLabel = ({ name, archived }: Pick<Space, 'name' | 'archived'>): string =>
  archived ? `${name} (archived)` : name;
