export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** Returns the FormData value that uploads the content of `file`. */
export type CreateUploadPart = (file: LocalFile) => Promise<Blob>;
