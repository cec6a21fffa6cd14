export type MediaStore = object;
