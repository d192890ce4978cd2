import { realProcess } from './outside';

const RealDate = Date;
let shift = 0;

// Time keeps running from wherever a test sets it, so timers and animations stay real.
globalThis.Date = class extends RealDate {
  constructor(...parts) {
    super(...(parts.length > 0 ? parts : [RealDate.now() + shift]));
  }
  static now = () => RealDate.now() + shift;
  static [Symbol.hasInstance] = (value) => value instanceof RealDate;
};

export function setZone(zone: string) {
  realProcess.env.TZ = zone;
}

/** A time without an offset is read in the zone. */
export function setClock(time: string, zone?: string) {
  if (zone) setZone(zone);
  shift = new RealDate(time).getTime() - RealDate.now();
}
