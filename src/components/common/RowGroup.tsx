import { Children, type ReactNode } from 'react';
import Card from './Card';
import Divider from './Divider';

type Props = { children: ReactNode };

/** A card of a few rows with dividers between them. A long list uses `GroupedItem`. */
export default function RowGroup({ children }: Props) {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {row}
        </>
      ))}
    </Card>
  );
}
