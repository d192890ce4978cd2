import { useState, type ReactElement } from 'react';
import { localTimestamp } from '@/shared/lib/calendar';
import type { MomentMode, MomentPickerProps } from './moment-picker.types';

// Each input edits its own stretch of "YYYY-MM-DDTHH:MM".
const INPUTS: Record<MomentMode, { type: string; start: number; end: number }> = {
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', start: 0, end: 16 },
};

export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { label, mode, value, latest, onChange } = props;
  const { type, start, end } = INPUTS[mode];
  const written = localTimestamp(value).slice(0, 16);
  // Typing passes through blanks and years such as 0002, which are shown but not reported.
  const [typing, setTyping] = useState<string | null>(null);

  return (
    <input
      type={type}
      aria-label={label}
      value={typing ?? written.slice(start, end)}
      max={latest && localTimestamp(latest).slice(start, end)}
      onBlur={() => setTyping(null)}
      onChange={({ target }) => {
        setTyping(target.value);
        const moment = written.slice(0, start) + target.value + written.slice(end);
        if (/^(19|[2-9]\d)\d\d-\d\d-\d\dT\d\d:\d\d$/.test(moment)) onChange(new Date(moment));
      }}
      className="min-h-field min-w-0 max-w-full rounded-row border border-line bg-field px-4 font-regular text-body text-ink"
    />
  );
}
