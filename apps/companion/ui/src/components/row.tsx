import type { ReactNode } from 'react';

interface RowProps {
  leading?: ReactNode;
  title: ReactNode;
  detail: ReactNode;
  children?: ReactNode;
}

/** An item of a `<ul className="card">`. `children` trail the text. */
export function Row({ leading, title, detail, children }: RowProps) {
  return (
    <li className="row">
      {leading}
      <div className="row-text">
        <p className="row-title">{title}</p>
        <p className="row-detail">{detail}</p>
      </div>
      {children}
    </li>
  );
}
