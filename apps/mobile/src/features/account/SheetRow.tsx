import { useState, type ComponentProps, type ComponentType } from 'react';
import { ListRow } from '../../components/ui/ListRow';

export interface ClosableProps {
  onClose: () => void;
}

interface SheetRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  sheet: ComponentType<ClosableProps>;
}

/** A list row that opens `sheet`. */
export function SheetRow({ sheet: RowSheet, ...row }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setIsOpen(true)} />
      {isOpen ? <RowSheet onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
