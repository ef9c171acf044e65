import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconGlyph } from './Icon';
import type { ColorName } from './theme';

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

/** Every tone has an icon, so that color alone never carries the meaning. */
export const TONES: Record<Tone, { content: ColorName; fill: ColorName; icon: IconGlyph }> = {
  neutral: { content: 'textMuted', fill: 'surfaceMuted', icon: Info },
  success: { content: 'riskLow', fill: 'riskLowFill', icon: CircleCheck },
  warning: { content: 'riskModerate', fill: 'riskModerateFill', icon: TriangleAlert },
  error: { content: 'riskHigh', fill: 'riskHighFill', icon: CircleAlert },
};
