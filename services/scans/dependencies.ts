import type { Services } from '@/services/services';

export type ScanServices = Pick<
  Services,
  | 'recognizer'
  | 'recognitionRuntime'
  | 'scanFileStore'
  | 'createUuid'
  | 'api'
  | 'fileUploader'
  | 'network'
  | 'screenLock'
>;
