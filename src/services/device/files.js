import * as fs from '@dr.pogodin/react-native-fs';
import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {newId} from '../../utils/newId';
import {fileFailure} from '../fileFailure';
import {
  downloadsFolder,
  remove,
  stagedPath,
  stagingFolder,
  uriOf,
} from './folders';
import {PICKERS} from './pickers';
import {transfer} from './transfer';

/** The phone's file service: see docs/files.md. */
export const files = {
  async pick(source) {
    const picked = await PICKERS[source]();
    if (!picked) {
      return null;
    }
    const id = newId();
    await fs.mkdir(stagingFolder(), {NSURLIsExcludedFromBackupKey: true});
    await fs.moveFile(picked.path, stagedPath(id));
    // The size that a picker reports can be null, so the copy is measured.
    const {size} = await fs.stat(stagedPath(id));
    return {id, name: picked.name, sizeBytes: size};
  },

  readStart: (id, length) => fs.read(stagedPath(id), length, 0, 'ascii'),

  stagedUri: async id => uriOf(stagedPath(id)),

  stagedIds: async () =>
    (await fs.exists(stagingFolder())) ? fs.readdir(stagingFolder()) : [],

  discard: id => remove(stagedPath(id)),

  transfer,

  open: ({uri, name, mime}) =>
    viewDocument({uri, mimeType: mime, headerTitle: name}).catch(({code}) => {
      throw fileFailure(
        code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
          ? 'no_viewer'
          : 'file_failed',
      );
    }),

  share: ({uri, mime}) =>
    Share.open({url: uri, type: mime, failOnCancel: false}),

  clearDownloads: () => remove(downloadsFolder()),
};
