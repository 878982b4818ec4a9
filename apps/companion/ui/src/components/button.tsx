import type { LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'destructive' | 'destructive-primary';
  size?: 'small' | 'large';
  icon?: LucideIcon;
}

export function Button({
  variant = 'secondary',
  size = 'small',
  icon: Icon,
  children,
  ...props
}: ButtonProps) {
  return (
    <button type="button" className="button" data-variant={variant} data-size={size} {...props}>
      {Icon && <Icon size={16} />}
      {children}
    </button>
  );
}
