import type { MeasuringPosition } from '@domain/z-scores';
import type { PictureName } from '@/design-system';
import type { TranslationKey, VoiceKey } from '@/locales';

export interface BodyMeasurement {
  step: 'weight' | 'height';
  name: 'weightKg' | 'heightCm';
  picture: PictureName;
  labelKey: TranslationKey;
  unitKey: TranslationKey;
  spokenUnitKey: VoiceKey;
  promptKey: VoiceKey;
  /** Digits before the decimal point. */
  maxLength: number;
}

/** Returns the weight and the height, the latter in the position that suits the child's age. */
export function listBodyMeasurements(
  position: MeasuringPosition,
): [BodyMeasurement, BodyMeasurement] {
  return [
    {
      step: 'weight',
      name: 'weightKg',
      picture: 'weighChild',
      labelKey: 'assessment.weight.title',
      unitKey: 'assessment.weight.unit',
      spokenUnitKey: 'common.voice.kilograms',
      promptKey: 'assessment.voice.weight',
      maxLength: 2,
    },
    {
      step: 'height',
      name: 'heightCm',
      picture: position === 'lying' ? 'lengthLying' : 'heightStanding',
      labelKey: `assessment.height.${position}`,
      unitKey: 'assessment.height.unit',
      spokenUnitKey: 'common.voice.centimetres',
      promptKey: `assessment.voice.${position}`,
      maxLength: 3,
    },
  ];
}
