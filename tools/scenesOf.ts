import { type Detection, detectScenes } from '@/features/scenes/detection/detectScenes';
import { studyScript } from '@/features/scenes/detection/script';
import { DEFAULT_SETTINGS } from '@/model/settings';

import { readPdf } from './readPdf';

/** The app's own engine and detection, with the default keywords. */
export async function scenesOf(bytes: Uint8Array): Promise<Detection> {
  return detectScenes(studyScript(await readPdf(bytes), DEFAULT_SETTINGS.headingKeywords));
}
