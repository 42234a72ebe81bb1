import path from 'node:path';

import ts from 'typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Maps each file of src/ to the files that it imports, for their types too. */
function readImportGraph() {
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
    path.join(PROJECT_DIRECTORY, 'tsconfig.source.json'),
    {},
    ts.sys,
  );
  const cache = ts.createModuleResolutionCache(PROJECT_DIRECTORY, name => name, options);
  const listImports = fileName =>
    ts
      .preProcessFile(ts.sys.readFile(fileName))
      .importedFiles.map(imported =>
        ts.resolveModuleName(imported.fileName, fileName, options, ts.sys, cache),
      )
      .map(({ resolvedModule }) => resolvedModule?.resolvedFileName)
      .filter(importedName => fileNames.includes(importedName));
  return new Map(fileNames.map(fileName => [fileName, listImports(fileName)]));
}

function findCycles(graph) {
  const visitedFiles = new Set();
  const cycles = [];

  function visitFile(file, ancestors) {
    if (ancestors.includes(file)) {
      cycles.push([...ancestors.slice(ancestors.indexOf(file)), file]);
    } else if (!visitedFiles.has(file)) {
      visitedFiles.add(file);
      graph.get(file).forEach(importedFile => visitFile(importedFile, [...ancestors, file]));
    }
  }

  graph.forEach((_imports, file) => visitFile(file, []));
  return cycles;
}

const sourceGraph = readImportGraph();

test('src/ has no import cycle', () => {
  expect(findCycles(sourceGraph)).toEqual([]);
});

test('an import of the app from the domain layer would be a cycle', () => {
  const findFile = suffix => [...sourceGraph.keys()].find(file => file.endsWith(suffix));
  const cyclicGraph = new Map(sourceGraph).set(findFile('domain/match/match.ts'), [
    findFile('ui/app/App.tsx'),
  ]);
  expect(findCycles(cyclicGraph)).not.toEqual([]);
});
