import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { ExternalApps } from '../types/device';
import NativeExternalApps from './specs/NativeExternalApps';

/** A file name can hold a party's name, whose `#`, `?` or `%` must not act as URL syntax. */
function createFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const externalApps: ExternalApps = {
  async openShareSheet({ title, message, file }) {
    await Share.open({
      title,
      message,
      url: file && createFileUrl(file.path),
      type: file?.mimeType,
      failOnCancel: false,
    });
  },
  openUpiChooser: (link, title) =>
    NativeExternalApps.openUpiChooser(link, title),
  openSystemSettings: (page) => NativeExternalApps.openSystemSettings(page),
  copyText: (text) => Clipboard.setString(text),
};
