import type { ModelName, Tensor, TensorMap } from '@/domain/ocr/types';
import { MODEL_ASSETS } from '@/modules/page-recognition';
import wasmAsset from 'onnxruntime-web/ort-wasm-simd-threaded.wasm';
import { env, InferenceSession, Tensor as OnnxTensor } from 'onnxruntime-web/wasm';

import { fetchAsset } from '../assets';

const wasmFile = fetchAsset(wasmAsset);
const modelFiles: Record<ModelName, Promise<Blob>> = {
  page: fetchAsset(MODEL_ASSETS.page),
  crop: fetchAsset(MODEL_ASSETS.crop),
  line: fetchAsset(MODEL_ASSETS.line),
};
const sessions: Partial<Record<ModelName, Promise<InferenceSession>>> = {};

async function createSession(modelName: ModelName): Promise<InferenceSession> {
  env.wasm.wasmBinary ??= await (await wasmFile).arrayBuffer();
  // More threads would need a cross-origin isolated page.
  env.wasm.numThreads = 1;
  return InferenceSession.create(await (await modelFiles[modelName]).arrayBuffer());
}

export async function runModel(modelName: ModelName, inputs: TensorMap): Promise<TensorMap> {
  const session = await (sessions[modelName] ??= createSession(modelName));
  const feeds = Object.fromEntries(
    Object.entries(inputs).map(([name, { type, shape, data }]) => [name, new OnnxTensor(type, data, shape)]),
  );
  // The model runs on the page's thread, so pending input and rendering get a turn first.
  await new Promise((resolve) => setTimeout(resolve));
  const outputs = await session.run(feeds);
  return Object.fromEntries(
    Object.entries(outputs).map(([name, { type, dims, data }]) => [
      name,
      { type, shape: dims, data } as Tensor,
    ]),
  );
}
