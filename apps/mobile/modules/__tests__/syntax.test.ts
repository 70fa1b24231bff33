import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { nativeSources } from '@/test-utils/nativeSources';

registerDynamicLanguage({ swift, kotlin });

/** tree-sitter marks what it skipped as ERROR, and makes up an empty token where one is missing. */
function faultsIn(node: SgNode): string[] {
  const line = `line ${node.range().start.line + 1}`;
  if (node.kind() === 'ERROR') return [`${line}: cannot read "${node.text().split('\n')[0]}"`];
  if (node.isLeaf() && node.text() === '') return [`${line}: missing ${node.kind()}`];
  return node.children().flatMap(faultsIn);
}

const syntaxFaults = (language: string, text: string) => faultsIn(parse(language, text).root());

describe.each([
  { language: 'swift', extension: '.swift', keyword: 'func' },
  { language: 'kotlin', extension: '.kt', keyword: 'fun' },
] as const)('$language', ({ language, extension, keyword }) => {
  test('every file parses', () => {
    const faults = nativeSources(extension).flatMap(({ file, text }) =>
      syntaxFaults(language, text).map((fault) => `${file}, ${fault}`)
    );
    expect(faults).toEqual([]);
  });

  test.each([
    ['a block left open', 'greet() {\n  print("hi")\n'],
    ['a call left open', 'greet() {\n  print("hi"\n}\n'],
    ['a string left open', 'greet() {\n  print("hi)\n}\n'],
    ['a variable without a name', 'greet() {\n  var = 3\n}\n'],
  ])('%s is caught', (_fault, rest) => {
    expect(syntaxFaults(language, `${keyword} greet() {\n  print("hi")\n}\n`)).toEqual([]);
    expect(syntaxFaults(language, `${keyword} ${rest}`)).not.toEqual([]);
  });
});
