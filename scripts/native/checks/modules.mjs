import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';

import { listFiles, PLATFORMS, readJson, readText, resolvePath, runReactNative } from '../repository.mjs';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'evenside-codegen-'));
const { dependencies } = JSON.parse(runReactNative(['config']));

for (const platform of PLATFORMS) {
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${path.join(outputDirectory, platform)}`]);
}

after(() => fs.rmSync(outputDirectory, { recursive: true }));

function readSources(directory, pattern) {
  const filePaths = listFiles(directory, pattern, []);

  assert.notEqual(filePaths.length, 0, `No file under ${directory} matches ${pattern}`);

  return filePaths.map(readText).join('\n');
}

/** Returns signatures without parameter names, such as `(void)getRoute:(RCTPromiseResolveBlock)reject:(…)`. */
function listObjectiveCSignatures(source) {
  return [...source.matchAll(/^- (\([^;{]+)/gm)].map(([, declaration]) =>
    declaration.replace(/(:\([^)]+\))\w+/g, '$1').replace(/\s/g, ''),
  );
}

/** Returns signatures without parameter names, such as `getRoute(Promise)`. */
function listJvmSignatures(source, methodPattern) {
  return [...source.matchAll(methodPattern)].map(
    ([, name, parameters]) => `${name}(${parameters.match(/(?<![@\w])[A-Z]\w+/g) ?? ''})`,
  );
}

function assertImplemented(declaredSignatures, implementedSignatures) {
  assert.notEqual(declaredSignatures.length, 0);
  assert.deepEqual(
    declaredSignatures.filter((signature) => !implementedSignatures.includes(signature)),
    [],
  );
}

for (const packagePath of listFiles('modules', /^package\.json$/)) {
  const directory = path.dirname(packagePath);
  const { name, codegenConfig } = readJson(packagePath);
  const specName = `${path.basename(listFiles(directory, /^Native\w+\.js$/)[0], '.js')}Spec`;
  const [[moduleName, iosClassName]] = Object.entries(codegenConfig.ios.modulesProvider);
  const objectiveCSource = readSources(directory, /\.mm$/);
  const kotlinSource = readSources(directory, /\.kt$/);

  describe(directory, () => {
    it('is autolinked on iOS', () => {
      assert.equal(path.dirname(dependencies[name].platforms.ios.podspecPath), resolvePath(directory));
    });

    it('is autolinked on Android', () => {
      const { libraryName, packageImportPath } = dependencies[name].platforms.android;

      assert.equal(libraryName, codegenConfig.name);
      assert.equal(packageImportPath, `import ${codegenConfig.android.javaPackageName}.${moduleName}Package;`);
    });

    it('is listed in the generated iOS module providers', () => {
      const providers = readSources(outputDirectory, /^RCTModuleProviders\.mm$/);

      assert.match(providers, new RegExp(`@"${moduleName}": @"${iosClassName}"`));
      assert.match(objectiveCSource, new RegExp(`@implementation ${iosClassName}\\b`));
    });

    it('implements the generated Objective-C protocol', () => {
      const header = readSources(path.join(outputDirectory, 'ios'), new RegExp(`^${codegenConfig.name}\\.h$`));
      const [protocol] = header.match(new RegExp(`@protocol ${specName}.*?@end`, 's'));

      assertImplemented(listObjectiveCSignatures(protocol), listObjectiveCSignatures(objectiveCSource));
      assert.match(objectiveCSource, new RegExp(`make_shared<facebook::react::${specName}JSI>`));
    });

    it('implements the generated Java class', () => {
      const javaSource = readSources(outputDirectory, new RegExp(`^${specName}\\.java$`));

      assertImplemented(
        listJvmSignatures(javaSource, /abstract \w+ (\w+)\(([^)]*)\)/g),
        listJvmSignatures(kotlinSource, /override fun (\w+)\(([^)]*)\)/g),
      );
    });
  });
}
