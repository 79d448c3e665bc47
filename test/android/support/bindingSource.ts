import ts from 'typescript';
import { readText } from './files';

function findNodes(node, predicate) {
  const descendants = node.getChildren().flatMap((child) => findNodes(child, predicate));
  return predicate(node) ? [node, ...descendants] : descendants;
}

function listNames(members) {
  return members.map((member) => member.name.text).sort();
}

function isAsync(method) {
  return method.type.getText().startsWith('Promise<');
}

/** Returns the members of the type alias `XEvents` in `extends NativeModule<XEvents>`. */
function listEvents(sourceFile, moduleClass) {
  const eventsTypeName = moduleClass.heritageClauses[0].types[0].typeArguments?.[0].getText();
  return findNodes(sourceFile, ts.isTypeAliasDeclaration)
    .filter((alias) => alias.name.text === eventsTypeName)
    .flatMap((alias) => alias.type.members ?? []);
}

/** Returns the names that the `index.ts` of a local module expects its Kotlin side to expose. */
export function readBinding({ name, directory }) {
  const source = readText(directory, 'index.ts');
  const sourceFile = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const [moduleClass] = findNodes(sourceFile, ts.isClassDeclaration);
  if (!moduleClass) {
    throw new Error(`modules/${name}/index.ts declares no class that extends NativeModule`);
  }
  const methods = moduleClass.members.filter(ts.isMethodDeclaration);
  return {
    moduleNames: findNodes(sourceFile, ts.isCallExpression)
      .filter((call) => call.expression.getText() === 'requireNativeModule')
      .map((call) => call.arguments[0].text),
    functionNames: listNames(methods.filter((method) => !isAsync(method))),
    asyncFunctionNames: listNames(methods.filter(isAsync)),
    eventNames: listNames(listEvents(sourceFile, moduleClass)),
  };
}
