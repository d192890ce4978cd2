// Draws the app's icons: an open box with one thing leaving it.
const sharp = require('sharp');
const { palette } = require('../src/shared/theme/tokens.ts');

const mark = (scale, ground) => `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
  ${ground ? `<rect width="1024" height="1024" fill="${palette.page}"/>` : ''}
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="M172 452l100 80v220a60 60 0 0 0 60 60h360a60 60 0 0 0 60-60V532l100-80" fill="none"
      stroke="${palette.accent}" stroke-width="72" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M512 170q30 190 190 220q-160 30-190 220q-30-190-190-220q160-30 190-220z"
      fill="${palette.ink}"/>
  </g>
</svg>`;

const draw = (name, size, svg) =>
  sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`assets/${name}.png`);

draw('icon', 1024, mark(0.92, true));
draw('favicon', 64, mark(1.15, true));
// Android crops an adaptive icon to its middle two thirds.
draw('mark', 1024, mark(0.58, false));
draw('notification', 96, mark(1.2, false).replaceAll(/#[0-9A-F]{6}/g, '#FFFFFF'));
