export { MediaViewerContainer as default } from '@/features/media/MediaViewerContainer'
