import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';

import sample from '@/assets/sample.pdf';

import type { Services } from './services';

/** The device services whose libraries also work in a browser. */
export const portableServices: Pick<Services, 'preferences' | 'pickPdf' | 'samplePdf' | 'sha256'> =
  {
    preferences: AsyncStorage,

    async pickPdf() {
      // Android would make its copy on the UI thread, and iOS would make a second one.
      const { assets } = await getDocumentAsync({
        type: 'application/pdf',
        copyToCacheDirectory: false,
        base64: false,
      });
      return assets?.[0];
    },

    async samplePdf() {
      const { localUri, uri } = await Asset.fromModule(sample).downloadAsync();
      return { name: 'The Last Ferry.pdf', uri: localUri ?? uri };
    },

    sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  };
