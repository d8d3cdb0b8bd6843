import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { RowGroup } from './Panel';
import { Sheet } from './Sheet';

export interface MenuAction {
  title: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  /** `false` entries are omitted, so an action can be conditional. */
  actions: (MenuAction | false)[];
}

export function ActionSheet({ title, actions, onClose }: ActionMenuProps & { onClose: () => void }) {
  const [pendingAction, setPendingAction] = useState<MenuAction | null>(null);

  function runAction(action: MenuAction | null) {
    onClose();
    action?.onPress();
  }

  // An action may open another sheet, which iOS refuses until this one has been dismissed.
  const selectAction = Platform.OS === 'ios' ? setPendingAction : runAction;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isVisible={pendingAction === null}
      onDismiss={() => runAction(pendingAction)}
    >
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow key={action.title} {...action} trailing={null} onPress={() => selectAction(action)} />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

/** A "More" button that opens a sheet of actions. */
export function ActionMenu(props: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
