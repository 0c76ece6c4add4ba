import {
  commitHistoryImport,
  previewHistoryImport,
  type ColumnRole,
  type DateOrder,
  type HistoryImportResult,
  type HistoryPreview,
} from '@/api/generated';
import type { PickedDocument } from '@/services/documentPicker';

/** Longer than the default, because a request processes up to 20,000 rows. */
export const IMPORT_TIMEOUT_MS = 120_000;

export interface ImportRequest {
  document: PickedDocument;
  columnRoles?: ColumnRole[];
  dateOrder?: DateOrder;
}

type RequestOptions = Parameters<typeof previewHistoryImport<true>>[0];

function buildRequestOptions({ document, columnRoles, dateOrder }: ImportRequest): RequestOptions {
  const file = document.formPart as Blob;
  const formData = new FormData();
  formData.append('file', file);
  columnRoles?.forEach((role) => formData.append('columnRoles', role));
  if (dateOrder) {
    formData.append('dateOrder', dateOrder);
  }
  return {
    body: { file },
    // The generated serializer would turn React Native's file reference into JSON text.
    bodySerializer: () => formData,
    // On Android, axios would otherwise declare the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
  };
}

export async function requestPreview(request: ImportRequest): Promise<HistoryPreview> {
  return (await previewHistoryImport(buildRequestOptions(request))).data;
}

export async function requestCommit(request: ImportRequest): Promise<HistoryImportResult> {
  return (await commitHistoryImport(buildRequestOptions(request))).data;
}
