import type { ReferenceFoodAsset } from '../domain/foods/referenceFoods';

/** The asset is in the app's bundle, and `import()` defers its evaluation. Jest must mock this. */
export async function readReferenceFoodAsset(): Promise<ReferenceFoodAsset> {
  const module: { default: unknown } = await import('../../assets/foods/usdaSr28.json');
  return module.default as ReferenceFoodAsset;
}
