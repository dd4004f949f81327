import type { components } from '@/domain/api.generated';

export type DownloadFile = components['schemas']['DownloadFile'];
export type DownloadManifest = components['schemas']['DownloadManifest'];
export type DownloadStatus = components['schemas']['DownloadStatus'];

export function sumByteCounts(manifest: DownloadManifest | null): number {
  return manifest?.files.reduce((sum, file) => sum + file.byteCount, 0) ?? 0;
}

export function listChecksums(manifest: DownloadManifest | null): string[] {
  return manifest?.files.map((file) => file.sha256) ?? [];
}

/** Returns the file of `commentatorId`, or the book's own text for null. */
export function findFile(manifest: DownloadManifest, commentatorId: string | null): DownloadFile | undefined {
  return manifest.files.find((file) => file.commentatorId === commentatorId);
}

export function listIncludedCommentatorIds(manifest: DownloadManifest | null): string[] {
  return manifest?.files.flatMap((file) => file.commentatorId ?? []) ?? [];
}

/** Lists those of `commentatorIds` that comment on the book but have no file in `manifest`. */
export function listMissingCommentatorIds(
  manifest: DownloadManifest,
  commentatorIds: readonly string[],
): string[] {
  return commentatorIds.filter((id) => manifest.commentatorIds.includes(id) && !findFile(manifest, id));
}
