export { forgetPhotos, keepPhoto, useKeptUri, whenKept } from './store';
export { startUpload, uploadPhoto, useUploads, withPhotos } from './upload';
