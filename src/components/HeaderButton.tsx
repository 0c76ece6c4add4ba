import type { ReactNode } from 'react';

import { applyOpacity, useThemeColors } from '@/theme';
import { hasLiquidGlass } from '@/utils/platform';

import { Button } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';

type HeaderButtonProps = Omit<IconButtonProps, 'icon' | 'hasBackground'> &
  Partial<Pick<IconButtonProps, 'icon'>>;

/** A round button with `icon`, or a capsule that shows `label` without one. */
export function HeaderButton({ icon, ...buttonProps }: HeaderButtonProps): ReactNode {
  const colors = useThemeColors();

  if (icon) {
    return <IconButton icon={icon} hasBackground={!hasLiquidGlass} {...buttonProps} />;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      style={{
        borderWidth: 0,
        backgroundColor: applyOpacity(colors.card, hasLiquidGlass ? 0 : 0.88),
      }}
      {...buttonProps}
    />
  );
}
