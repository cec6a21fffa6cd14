import type { ImageSize } from '@gym/contract/media';

export function getImageFileName(imageId: string, size: ImageSize): string {
  return `${imageId}-${size}.webp`;
}
