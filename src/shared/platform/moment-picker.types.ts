export type MomentMode = 'date' | 'time' | 'datetime';

export interface MomentPickerProps {
  label: string;
  mode: MomentMode;
  value: Date;
  latest?: Date;
  /** On Android, where picking takes a dialog, opens it at once. */
  openAtOnce?: boolean;
  onChange: (value: Date) => void;
}
