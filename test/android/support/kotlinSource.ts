import path from 'node:path';
import { readText } from './files';

const PLATFORM_IMPORT = /^import (android|androidx|expo|org\.json)\./m;

function listCaptures(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

/** Returns the qualified name of the class that `file` is named after. */
export function getClassName(file) {
  const [packageName] = listCaptures(readText(file), /^package ([\w.]+)/gm);
  return `${packageName}.${path.basename(file, '.kt')}`;
}

/** Returns true if `file` is in a `core` package and compiles without the Android SDK. */
export function isCoreFile(file) {
  return getClassName(file).split('.').includes('core') && !PLATFORM_IMPORT.test(readText(file));
}

export function findDefinitionFile({ name, mainFiles }) {
  const definitionFile = mainFiles.find((file) => readText(file).includes('ModuleDefinition {'));
  if (!definitionFile) {
    throw new Error(`modules/${name} has no Kotlin file with a ModuleDefinition`);
  }
  return definitionFile;
}

/** Returns the value of a string literal, or of a constant that `source` declares. */
function resolveString(expression, source) {
  if (expression.startsWith('"')) {
    return JSON.parse(expression);
  }
  return listCaptures(source, new RegExp(`const val ${expression} = "(\\w+)"`, 'g'))[0];
}

function listStringArguments(functionName, source) {
  const callPattern = new RegExp(`^\\s*${functionName}(?:<.*>)?\\(([^)]*)\\)`, 'gm');
  return listCaptures(source, callPattern)
    .flatMap((argumentList) => listCaptures(argumentList, /([\w"]+)/g))
    .map((expression) => resolveString(expression, source))
    .sort();
}

/** Returns the names that the Kotlin definition of `localModule` exposes to JavaScript. */
export function readKotlinDefinition(localModule) {
  const source = readText(findDefinitionFile(localModule));
  return {
    moduleNames: listStringArguments('Name', source),
    functionNames: listStringArguments('Function', source),
    asyncFunctionNames: listStringArguments('AsyncFunction', source),
    eventNames: listStringArguments('Events', source),
  };
}
