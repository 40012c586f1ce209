import { Share } from 'react-native';

export interface ShareSheet {
  shareText(message: string): Promise<unknown>;
}

export const shareSheet: ShareSheet = {
  shareText: (message) => Share.share({ message }),
};
