export { ImageViewerScreen as default } from '../../features/imageViewer/ImageViewerScreen';
