import { SCALES } from '@/core/common/scales';
import { PITCH_CLASS_NAMES } from '@/core/protocols/midi/noteNames';

export const ROOT_OPTIONS = PITCH_CLASS_NAMES.map((label, value) => ({ value, label }));
export const SCALE_OPTIONS = SCALES.map(({ name }, value) => ({ value, label: name }));
