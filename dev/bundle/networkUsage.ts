import { parseSync, traverse, types } from '@babel/core';

import { getPackageName, type BundledModule } from './bundledModules';
import { NETWORK_ALLOW_LIST } from './networkAllowList';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const GLOBAL_OBJECT_NAMES = ['global', 'globalThis', 'self', 'window'];

export interface NetworkUsage {
  modulePath: string;
  apiNames: string[];
  isAllowed: boolean;
}

/** Returns `fetch` for `global.fetch` or `global['fetch']`. */
function getGlobalPropertyName({ object, property }: types.MemberExpression): string | undefined {
  if (!types.isIdentifier(object) || !GLOBAL_OBJECT_NAMES.includes(object.name)) {
    return undefined;
  }
  if (types.isStringLiteral(property)) {
    return property.value;
  }
  return types.isIdentifier(property) ? property.name : undefined;
}

/** Finds every reference, not only calls, because a module can call an API through an alias. */
export function findNetworkApiNames(code: string): string[] {
  // Parsing is slow, and few modules contain any of the names.
  if (!NETWORK_API_NAMES.some(name => code.includes(name))) {
    return [];
  }

  const syntaxTree = parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' });
  if (!syntaxTree) {
    throw new Error('Babel returned no syntax tree for a bundled module.');
  }
  const globalNames = new Set<string | undefined>();
  traverse(syntaxTree, {
    ReferencedIdentifier({ node, scope }) {
      if (!scope.getBinding(node.name)) {
        globalNames.add(node.name);
      }
    },
    MemberExpression({ node }) {
      globalNames.add(getGlobalPropertyName(node));
    },
  });
  return NETWORK_API_NAMES.filter(name => globalNames.has(name));
}

export function findNetworkUsages(modules: BundledModule[]): NetworkUsage[] {
  return modules
    .map(module => ({
      modulePath: module.path,
      apiNames: findNetworkApiNames(module.code),
      isAllowed: Object.hasOwn(NETWORK_ALLOW_LIST, getPackageName(module.path)),
    }))
    .filter(usage => usage.apiNames.length > 0);
}
