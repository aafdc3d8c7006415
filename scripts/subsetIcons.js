const fs = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const ROOT = path.join(__dirname, '..');
const VENDOR = path.join(path.dirname(require.resolve('@expo/vector-icons/package.json')), 'build/vendor/react-native-vector-icons');
const OUT = path.join(ROOT, 'node_modules/outgrown-icons');
const SOURCE_FOLDERS = ['components', 'hooks', 'navigation', 'screens', 'utils'];

/** Every quoted word in the app. That is more than its icon names, which costs a few glyphs and misses none. */
function quotedWords() {
  const files = SOURCE_FOLDERS.flatMap(name => {
    const folder = path.join(ROOT, 'app', name);
    return fs
      .readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .flatMap(file => (/\.tsx?$/.test(file) ? path.join(folder, file) : []));
  });
  return new Set(files.flatMap(file => fs.readFileSync(file, 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? []));
}

/** Writes the icon font and its table of names with only the icons that the app draws, and gives their folder. */
module.exports = async function subsetIcons() {
  const words = quotedWords();
  const glyphs = Object.entries(require(path.join(VENDOR, 'glyphmaps/MaterialIcons.json'))).filter(([name]) => words.has(name));
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
  const font = await subsetFont(fs.readFileSync(path.join(VENDOR, 'Fonts/MaterialIcons.ttf')), characters, { targetFormat: 'truetype' });

  fs.mkdirSync(OUT, { recursive: true });
  fs.writeFileSync(path.join(OUT, 'MaterialIcons.json'), JSON.stringify(Object.fromEntries(glyphs)));
  fs.writeFileSync(path.join(OUT, 'MaterialIcons.ttf'), font);
  return OUT;
};
