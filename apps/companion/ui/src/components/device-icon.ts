import { Smartphone, Tablet, type LucideIcon } from 'lucide-react';

export function getDeviceIcon(model: string): LucideIcon {
  return /ipad|\btab(let)?\b/i.test(model) ? Tablet : Smartphone;
}
