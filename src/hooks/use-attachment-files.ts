import { useServices } from '@/providers/services-context';
import { getAttachmentUri } from '@/services/file-paths';

/** Returns the absolute URI of an attachment's `fileUri`. */
export function useAttachmentUri(fileName: string): string {
  return getAttachmentUri(useServices().files, fileName);
}

/** Returns the URI under which an `Image` loads an attachment's `fileUri` or `thumbnailUri`. */
export function useAttachmentImageUri(fileName: string): string {
  return useServices().files.getImageUri(useAttachmentUri(fileName));
}
