import type {TextRecognizer} from '../TextRecognizer';
import type {PaddleModels} from './paddleModels';

/** Loads the native libraries and the models on first use, so that other functions start without. */
export function createPaddleTextRecognizer(): TextRecognizer {
  let models: PaddleModels | undefined;
  return {
    async recognizeText(imageBytes) {
      const {loadPaddleModels} = await import('./paddleModels');
      const {recognizePage} = await import('./recognizePage');
      models ??= await loadPaddleModels();
      return recognizePage(models, imageBytes);
    },
  };
}
