const whole = new Intl.NumberFormat();

export const formatCount = (count: number): string => whole.format(count);

export const nounFor = (count: number, one: string, many = `${one}s`): string =>
  count === 1 ? one : many;

/** "1 item", "1,200 items". */
export const counted = (count: number, one: string, many?: string): string =>
  `${formatCount(count)} ${nounFor(count, one, many)}`;

const percent = new Intl.NumberFormat(undefined, { style: 'percent' });

/** A share that is small but not nothing never reads as 0%. */
export const formatShare = (share: number): string =>
  share > 0 && share < 0.005 ? `<${percent.format(0.01)}` : percent.format(share);
