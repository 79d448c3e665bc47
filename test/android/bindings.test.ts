import { readBinding } from './support/bindingSource';
import { readText } from './support/files';
import { findDefinitionFile, readKotlinDefinition } from './support/kotlinSource';
import { listLocalModules } from './support/localModules';

describe.each(listLocalModules())('the $name module', (localModule) => {
  it('declares one module name', () => {
    expect(readKotlinDefinition(localModule).moduleNames).toHaveLength(1);
  });

  it('has the same functions and events in Kotlin and in TypeScript', () => {
    expect(readKotlinDefinition(localModule)).toEqual(readBinding(localModule));
  });

  // Without an arrow, a lambda matches both the overload with no parameter and the one with `it`.
  it('gives every Coroutine lambda a parameter list or an arrow', () => {
    expect(readText(findDefinitionFile(localModule))).not.toMatch(/\bCoroutine \{(?!\s*(->|\w+:))/);
  });
});
