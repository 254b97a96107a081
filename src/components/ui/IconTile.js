import { View } from 'react-native';

import { Icon } from 'components/ui/Icon';
import { useTheme } from 'contexts/ThemeContext';
import { getIconTint } from 'styles/theme';

/** color is a key of theme.colors or a #RRGGBB value. */
export function IconTile({ icon, color = 'primary', size = 40, isRound = false }) {
  const theme = useTheme();
  const iconColor = theme.colors[color] ?? color;
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: getIconTint(theme, iconColor),
  };
  return (
    <View style={style}>
      <Icon name={icon} size={Math.round(size * 0.4)} color={iconColor} />
    </View>
  );
}
