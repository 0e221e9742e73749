import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { v4 as createUuid } from 'uuid';

import type { Files, PickedFile } from '@/services/types';

/**
 * On Android, react-native-share serves only the internal cache, and the recipient reads a file
 * after the share resolves. Files therefore stay here until `deleteTemporaryFiles`.
 */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

async function shareTemporaryFile(fileName: string, mimeType: string): Promise<boolean> {
  const { success } = await Share.open({
    url: `file://${TEMPORARY_DIRECTORY}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    failOnCancel: false,
  });
  return success;
}

async function shareJson(fileName: string, json: string): Promise<boolean> {
  await mkdir(TEMPORARY_DIRECTORY);
  await writeFile(`${TEMPORARY_DIRECTORY}/${fileName}`, json, 'utf8');
  return shareTemporaryFile(fileName, 'application/json');
}

async function shareViewImage(fileName: string, view: RefObject<View | null>): Promise<boolean> {
  // With `result: 'tmpfile'`, Android may write to the external cache, which cannot be shared.
  const image = await captureRef(view, { format: 'png', result: 'base64' });
  await mkdir(TEMPORARY_DIRECTORY);
  await writeFile(`${TEMPORARY_DIRECTORY}/${fileName}`, image, 'base64');
  return shareTemporaryFile(fileName, 'image/png');
}

async function moveToTemporaryDirectory(fileUrl: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await mkdir(TEMPORARY_DIRECTORY);
  // react-native-fs strips `file://` but does not decode percent-encoding.
  await moveFile(decodeURIComponent(fileUrl), path);
  return path;
}

async function pickFile(): Promise<PickedFile | undefined> {
  try {
    // No type filter: mail and cloud apps often label a JSON file as text or binary data.
    const [{ uri, name, size }] = await pick({ mode: 'import' });
    // iOS returns a copy that the app owns. Android returns a content URI of the original.
    const source = Platform.OS === 'ios' ? await moveToTemporaryDirectory(uri) : uri;
    // An Android document provider may omit the name and the size.
    return { name: name ?? '', sizeBytes: size ?? 0, readText: () => readFile(source, 'utf8') };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  if (await exists(TEMPORARY_DIRECTORY)) {
    await unlink(TEMPORARY_DIRECTORY);
  }
}

export const files: Files = { shareJson, shareViewImage, pickFile, deleteTemporaryFiles };
