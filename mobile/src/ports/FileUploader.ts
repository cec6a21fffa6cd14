export type FileUploader = object;
