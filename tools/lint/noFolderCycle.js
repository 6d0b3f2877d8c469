// ESLint's import plugin finds cycles between files, but not between folders.
// The top folders need no rule: eslint.config.js lists what each may import.
const fs = require('node:fs');
const path = require('node:path');
const ts = require('typescript');

const ROOT_DEPTH = path.resolve(__dirname, '../..').split(path.sep).length;

const targetOf = (file, specifier) =>
  path.resolve(path.dirname(file), specifier);

const importsByFolder = new Map();

/** Every relative import in a folder and in those below it. */
function importsIn(folder) {
  if (!importsByFolder.has(folder)) {
    const imports = fs
      .readdirSync(folder, { recursive: true })
      .filter(name => /\.tsx?$/.test(name))
      .map(name => path.join(folder, name))
      .flatMap(file =>
        ts
          .preProcessFile(fs.readFileSync(file, 'utf8'))
          .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
          .map(({ fileName }) => ({ file, target: targetOf(file, fileName) })),
      );
    importsByFolder.set(folder, imports);
  }
  return importsByFolder.get(folder);
}

/** The two folders at which these paths part; none when one holds the other. */
function siblingFolders(...files) {
  const [a, b] = files.map(file => path.dirname(file).split(path.sep));
  const depth = a.findIndex((name, level) => name !== b[level]);
  return depth > ROOT_DEPTH && depth < b.length
    ? [a, b].map(names => names.slice(0, depth + 1).join(path.sep) + path.sep)
    : [];
}

module.exports = {
  meta: { type: 'problem' },
  create: context => ({
    'ImportDeclaration[source.value=/^\\./]'(node) {
      const { filename, cwd } = context;
      const [own, other] = siblingFolders(
        filename,
        targetOf(filename, node.source.value),
      );
      const wayBack =
        other &&
        fs.existsSync(other) &&
        importsIn(other).find(({ target }) => target.startsWith(own));
      if (wayBack) {
        context.report({
          node,
          message: `Two folders import each other: ${path.relative(cwd, wayBack.file)} imports ${path.relative(cwd, own)}.`,
        });
      }
    },
  }),
};
