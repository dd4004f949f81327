import { Asset } from 'expo-asset';

/** Call it at launch: a phone has its assets installed, so they must stay readable once the browser is offline. */
export async function fetchAsset(assetModule: number): Promise<Blob> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`request for asset ${uri} failed with status ${response.status}`);
  return response.blob();
}
