import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { Language, Parser } from 'web-tree-sitter';

import { parseXml } from '../parseXml.mjs';
import { listFiles, readText, resolvePath } from '../repository.mjs';

const FILE_PATTERNS_BY_GRAMMAR = {
  swift: /\.swift$/,
  objc: /\.(h|mm?)$/,
  kotlin: /\.kt$/,
  ruby: /^Podfile$|\.podspec$/,
};

// There is no Objective-C++ grammar. The only C++ in a module is this method, so it is matched literally instead.
const TURBO_MODULE_METHOD =
  /- \(std::shared_ptr<facebook::react::TurboModule>\)getTurboModule:\s*\(const facebook::react::ObjCTurboModule::InitParams &\)params\s*\{\s*return std::make_shared<facebook::react::\w+SpecJSI>\(params\);\s*\}/;

const listNativeFiles = (pattern) =>
  ['ios', 'android', 'modules'].flatMap((directory) => listFiles(directory, pattern));

function listErrorLines(node) {
  if (node.isError || node.isMissing) {
    return [node.startPosition.row + 1];
  }

  return node.children.flatMap(listErrorLines);
}

await Parser.init();

for (const [grammar, pattern] of Object.entries(FILE_PATTERNS_BY_GRAMMAR)) {
  const parser = new Parser();

  parser.setLanguage(
    await Language.load(resolvePath(`node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`)),
  );

  describe(`${grammar} syntax`, () => {
    for (const filePath of listNativeFiles(pattern)) {
      it(filePath, () => {
        const { rootNode } = parser.parse(readText(filePath).replace(TURBO_MODULE_METHOD, ''));

        assert.equal(rootNode.hasError, false, `Syntax error on lines ${listErrorLines(rootNode).join(', ')}`);
      });
    }
  });
}

describe('XML syntax', () => {
  for (const filePath of listNativeFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/)) {
    it(filePath, () => assert.doesNotThrow(() => parseXml(filePath)));
  }
});
