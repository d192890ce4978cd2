import { palette } from '@/shared/theme';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function contrast(...colours) {
  const [a, b] = colours.map((colour) => {
    const [r, g, blue] = colour.map((c) =>
      c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * r + 0.7152 * g + 0.0722 * blue + 0.05;
  });
  return Math.max(a, b) / Math.min(a, b);
}

const { page, card, field, line, raised, ...inks } = palette;

test.each(Object.entries(inks))(
  '%s text keeps 4.5:1 on every surface and on its own tint',
  (_, hex) => {
    const ink = channels(hex);
    const tinted = channels(field).map((c, index) => 0.9 * c + 0.1 * ink[index]);
    for (const ground of [...[page, card, field, line].map(channels), tinted]) {
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
