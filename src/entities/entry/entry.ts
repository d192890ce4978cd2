import * as z from 'zod/mini';
import { idRule, textRule, timestampRule } from '@/shared/lib/field-rules';
import { MAX_CENTS } from '@/shared/lib/money';
import { isPhotoPath } from '@/shared/platform/photo-rules';
import { OUTCOMES, passesOn } from './outcome';

const BAD_VALUE = 'The value must be whole cents, from 0 to 100,000,000.';
const BAD_PHOTO = 'The photo is not a file in the photos folder.';

export const entryRules = {
  id: idRule,
  name: textRule({ subject: 'The name', max: 80, whenBlank: 'Enter a name for the item.' }),
  outcome: z.enum(OUTCOMES, {
    error: ({ input }) => (input === null ? 'Choose an outcome.' : 'The outcome is not known.'),
  }),
  spaceId: z.nullable(idRule),
  photoPath: z.nullable(z.string(BAD_PHOTO).check(z.refine(isPhotoPath, BAD_PHOTO))),
  note: textRule({ subject: 'The note', max: 500, multiline: true }),
  valueCents: z.nullable(z.int(BAD_VALUE).check(z.gte(0, BAD_VALUE), z.lte(MAX_CENTS, BAD_VALUE))),
  loggedAt: timestampRule,
  createdAt: timestampRule,
  updatedAt: timestampRule,
  focusId: z.nullable(idRule),
};

export const entrySchema = z
  .object(entryRules)
  .check(
    z.refine(
      (entry) => entry.valueCents === null || passesOn(entry.outcome),
      'Only Sell and Donate can have a value.',
    ),
  );

export type Entry = z.infer<typeof entrySchema>;
