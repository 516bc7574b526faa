import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

const ADVICE = /safe|\bmax|recommend|\bgive\b/i;

/** Every piece of text in a file's code, which is everything that it could show. Imports and comments are not. */
const textsIn = source => {
  const texts = [];
  const visit = node => {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      texts.push(node.text);
    }
    if (!ts.isImportDeclaration(node)) {
      ts.forEachChild(node, visit);
    }
  };
  visit(ts.createSourceFile(source.name, source.code, ts.ScriptTarget.Latest));
  return texts;
};

test('the check sees strings, templates and JSX', () => {
  const code = "import 'safe-area'; const a = [Math.max(1), 'Safe', `${1} maximum`, <b>not recommended</b>];";
  expect(textsIn({ name: 'sample.tsx', code }).filter(text => ADVICE.test(text))).toHaveLength(3);
});

test('the app never says "safe", "max", "recommended" or "give"', () => {
  const files = readdirSync('src', { recursive: true }).filter(file => /\.tsx?$/.test(file));
  const texts = ['App.tsx', ...files.map(file => `src/${file}`)].flatMap(name =>
    textsIn({ name, code: readFileSync(name, 'utf8') }),
  );
  expect(texts).toContain('Enter an amount above 0');
  expect(texts.filter(text => ADVICE.test(text))).toEqual([]);
});
