import type { CreateUploadPart } from "@/services/uploadPart";

export const createUploadPart: CreateUploadPart = async ({ uri, name, type }) =>
  new File([await (await fetch(uri)).blob()], name, { type });
