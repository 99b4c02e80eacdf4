import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from '../../components/ui/Divider';

/** Puts a divider between keyed rows. */
export function DividedList({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 ? <Divider /> : null}
        {row}
      </Fragment>
    ));
}
