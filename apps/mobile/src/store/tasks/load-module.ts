export class ModuleLoadError extends Error {}

/** Marks the failure of an `import()`, which in a browser is a network request. */
export function loadModule<Module>(importModule: () => Promise<Module>): Promise<Module> {
  // Metro's `import()` can return a thenable without `catch`.
  return Promise.resolve()
    .then(importModule)
    .catch((cause: unknown) => {
      throw new ModuleLoadError('Loading a code chunk failed', { cause });
    });
}
