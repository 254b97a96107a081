import { Icon, ProgressRing } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';

export function AppLogo({ size = 76 }) {
  const { colors } = useTheme();
  return (
    <ProgressRing size={size} progress={0.75} color={colors.primary} strokeWidth={size / 12}>
      <Icon name="capsules" size={Math.round(size * 0.37)} color="primary" />
    </ProgressRing>
  );
}
