import { memo, type ReactElement } from 'react';

import { useTheme } from '../theme/theme-provider';
import { IconFont } from '../tokens/icon-font';
import { iconGlyphs, type IconName } from './icon-glyphs';

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the brand colour. */
  color?: string;
}

/** A decorative icon. The enclosing control carries the accessible label. */
export const Icon = memo(function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <IconFont aria-hidden name={iconGlyphs[name]} size={size} color={color ?? colors.brand} />;
});
