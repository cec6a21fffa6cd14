import { router } from 'expo-router';

/** Shows the images full screen, starting at `index`. */
export function openImageViewer(imageIds: string[], index = 0): void {
  router.push({ pathname: '/image-viewer', params: { imageIds: imageIds.join(','), index } });
}
