export { forgetPhotos, keepPhoto, useKeptUri, whenKept } from './store';
export { startUpload, uploadPhoto, useUploads, withPhotos, type Upload } from './upload';
