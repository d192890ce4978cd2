// Cuts Ionicons down to the icons named in icon-glyphs.json. To add one, give it any number there.
const { readFileSync, writeFileSync } = require('node:fs');
const subsetFont = require('subset-font');

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS = 'src/shared/ui/icon-glyphs.json';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const all = readJson(`${IONICONS}/glyphmaps/Ionicons.json`);
const used = Object.keys(readJson(GLYPHS))
  .sort()
  .map((name) => [name, all[name]]);

const text = String.fromCodePoint(...used.map(([, code]) => code));
subsetFont(readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`), text, {
  targetFormat: 'sfnt',
  preserveNameIds: [0, 1, 2, 3, 4, 5, 6],
}).then((font) => {
  writeFileSync('assets/ionicons-subset.ttf', font);
  writeFileSync(GLYPHS, `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
});
