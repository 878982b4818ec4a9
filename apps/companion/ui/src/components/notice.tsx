import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

interface NoticeProps {
  tone: 'warning' | 'danger';
  text: string;
  children?: ReactNode;
}

export function Notice({ tone, text, children }: NoticeProps) {
  return (
    <div className="notice" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <TriangleAlert size={18} />
      <p>{text}</p>
      {children}
    </div>
  );
}
