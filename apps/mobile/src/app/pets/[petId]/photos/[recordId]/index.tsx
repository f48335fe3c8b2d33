export { PhotoViewerScreen as default } from '../../../../../features/photos/photo-viewer-screen';
