import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/create-themed-styles';
import { radius } from '../tokens/dimensions';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';

interface IconDiscProps {
  icon: IconName;
  size?: number;
}

/** An icon on a tinted circle, which can stand wherever a picture is expected. */
export function IconDisc({ icon, size = 44 }: IconDiscProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
}));
