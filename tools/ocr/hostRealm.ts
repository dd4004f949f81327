// Jest evaluates modules in a context with its own typed array classes and export conditions. Native
// add-ons check arrays with `instanceof`, so they are loaded in Node's main context and given its arrays.
import { runInThisContext } from 'node:vm';

import type Sharp from 'sharp';

import type { Tensor } from '@/domain/ocr/types';

type Realm = typeof globalThis;

export const hostRealm = runInThisContext('globalThis') as Realm;

export const requireInHostRealm = hostRealm.process.getBuiltinModule('node:module').createRequire(__filename);

export const sharp = requireInHostRealm('sharp') as typeof Sharp;

/** Returns a tensor over the memory of `view`, whose array belongs to `realm`. */
export function createTensorView(
  realm: Realm,
  type: string,
  shape: readonly number[],
  view: ArrayBufferView & { length: number },
): Tensor {
  const { buffer, byteOffset, length } = view;
  switch (type) {
    case 'uint8':
      return { type, shape, data: new realm.Uint8Array(buffer, byteOffset, length) };
    case 'int32':
      return { type, shape, data: new realm.Int32Array(buffer, byteOffset, length) };
    case 'float32':
      return { type, shape, data: new realm.Float32Array(buffer, byteOffset, length) };
    default:
      throw new Error(`tensor type ${type} is not one of uint8, int32 and float32`);
  }
}
