import type * as DocumentPicker from '@react-native-documents/picker';
import type { PlatformOSType, Share } from 'react-native';
import type BlobUtil from 'react-native-blob-util';
import type * as ImagePicker from 'react-native-image-picker';

import type { Files } from '../deviceServices';

const MAX_IMAGE_SIZE = 1024;
const UPLOAD_TIMEOUT_MS = 60_000;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export interface FileLibraries {
  imagePicker: Pick<typeof ImagePicker, 'launchImageLibrary'>;
  documentPicker: typeof DocumentPicker;
  blobUtil: typeof BlobUtil;
  share: Pick<typeof Share, 'share'>;
  platform: PlatformOSType;
}

/** The pickers return percent-encoded file: URIs, and blob-util takes plain paths. */
const toFilePath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const createFiles = ({
  imagePicker,
  documentPicker,
  blobUtil,
  share,
  platform,
}: FileLibraries): Files => {
  /** The document picker reports a cancellation as an error. */
  const ignoreCancellation = (error: unknown) => {
    if (
      documentPicker.isErrorWithCode(error) &&
      error.code === documentPicker.errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  };

  return {
    async pickImage() {
      const { assets, errorCode, errorMessage } =
        await imagePicker.launchImageLibrary({
          mediaType: 'photo',
          maxWidth: MAX_IMAGE_SIZE,
          maxHeight: MAX_IMAGE_SIZE,
          // Converts HEIC, which the server does not read, to JPEG.
          assetRepresentationMode: 'compatible',
        });
      if (errorCode) {
        throw new Error(`launchImageLibrary: ${errorCode}: ${errorMessage}`);
      }
      const image = assets?.[0];
      if (!image?.uri) {
        return null;
      }
      return {
        uri: image.uri,
        name: image.fileName ?? 'image',
        mimeType: image.type ?? UNKNOWN_MIME_TYPE,
      };
    },

    async pickDocument() {
      // No type filter: providers give CSV and vCard files many different MIME types.
      const picked = await documentPicker.pick().catch(ignoreCancellation);
      if (!picked) {
        return null;
      }
      const [{ uri, name, type }] = picked;
      const fileName = name ?? 'document';
      // The picked URI is temporary, and an import uploads the file twice.
      const [copy] = await documentPicker.keepLocalCopy({
        files: [{ uri, fileName }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy of ${uri}: ${copy.copyError}`);
      }
      return {
        uri: copy.localUri,
        name: fileName,
        mimeType: type ?? UNKNOWN_MIME_TYPE,
      };
    },

    async upload({ url, headers, file, fields = {}, onProgress }) {
      const response = await blobUtil
        .config({ timeout: UPLOAD_TIMEOUT_MS })
        .fetch(
          'POST',
          url,
          { ...headers, 'Content-Type': 'multipart/form-data' },
          [
            ...Object.entries(fields).map(([name, data]) => ({ name, data })),
            {
              name: 'file',
              // blob-util writes the name into a quoted header without escaping it.
              filename: file.name.replace(/["\\\r\n]/g, '_'),
              type: file.mimeType,
              data: blobUtil.wrap(toFilePath(file.uri)),
            },
          ],
        )
        .uploadProgress((sentBytes, totalBytes) => {
          if (totalBytes > 0) {
            onProgress?.(sentBytes / totalBytes);
          }
        });
      return { status: response.info().status, body: await response.text() };
    },

    async exportFile({ name, mimeType, text }) {
      const path = `${blobUtil.fs.dirs.CacheDir}/${name}`;
      const uri = encodeURI(`file://${path}`);
      await blobUtil.fs.writeFile(path, text, 'utf8');
      if (platform === 'ios') {
        await share.share({ url: uri });
        return;
      }
      // Share cannot send a file on Android.
      const saved = await documentPicker
        .saveDocuments({ sourceUris: [uri], fileName: name, mimeType })
        .catch(ignoreCancellation);
      if (saved?.[0].error) {
        throw new Error(`saveDocuments of ${name}: ${saved[0].error}`);
      }
    },
  };
};
