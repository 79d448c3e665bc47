import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../Clipboard';

export const androidClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
