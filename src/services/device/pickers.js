import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {fileFailure} from '../fileFailure';

// Enough to read an A4 page, and far below the size limit.
const PHOTO = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2000,
  maxHeight: 2000,
  // Has iOS turn HEIC into JPEG.
  assetRepresentationMode: 'compatible',
};

const PHOTO_FAILURES = {
  permission: 'permission_refused',
  camera_unavailable: 'no_camera',
};

// The pickers give percent-encoded addresses, and the file library takes plain paths.
const pathOf = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

async function pickPhoto(launch) {
  const {didCancel, errorCode, assets} = await launch(PHOTO);
  if (didCancel) {
    return null;
  }
  if (errorCode || !assets?.[0]?.uri) {
    throw fileFailure(PHOTO_FAILURES[errorCode] ?? 'file_failed');
  }
  // A photo's own name is a random one from the library.
  return {path: pathOf(assets[0].uri), name: 'Photo'};
}

async function pickDocument(extension) {
  const chosen = await pick({type: [types[extension]]}).catch(({code}) => {
    // The second of two quick taps finds the picker already open.
    if (
      [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(code)
    ) {
      return null;
    }
    throw fileFailure('file_failed');
  });
  if (!chosen) {
    return null;
  }
  const [{uri, name}] = chosen;
  const fileName = `Document.${extension}`;
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw fileFailure('file_failed');
  }
  return {path: pathOf(copy.localUri), name: name ?? fileName};
}

/** Each gives the {path, name} of a temporary copy, or null when the user backs out. */
export const PICKERS = {
  camera: () => pickPhoto(launchCamera),
  gallery: () => pickPhoto(launchImageLibrary),
  pdf: () => pickDocument('pdf'),
  csv: () => pickDocument('csv'),
};
