import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends SheetHeaderProps {
  isOpen: boolean;
  items: readonly MenuItem[];
}

/** A sheet of commands that closes when one is chosen. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            titleVariant={item.description === undefined ? 'body' : 'bodyStrong'}
            description={item.description}
            icon={item.icon}
            color={item.isDestructive ? 'error' : 'textPrimary'}
            trailing={null}
            isDisabled={item.isDisabled}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
