import type { CreateUploadPart } from "../uploadPart";

// React Native's FormData takes { uri, name, type } in place of a Blob, and streams the file from disk.
export const createUploadPart: CreateUploadPart = (file) => Promise.resolve(file as unknown as Blob);
