import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { Divider, ListRow } from './List';
import { Sheet } from './Sheet';

/** iOS ignores a picker or modal that is presented while the sheet is being dismissed. */
const DISMISSAL_DELAY_MS = 100;

export interface SheetAction {
  label: string;
  onPress(): void;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  destructive?: boolean;
  /** Shows a check mark. */
  selected?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so an action can be conditional. */
  actions: readonly (SheetAction | false)[];
  onClose(): void;
  /** Shown above the actions. */
  children?: ReactNode;
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, onClose, children, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, onPress, ...rowProps }, index) => (
            <View key={label}>
              {index > 0 && <Divider />}
              <ListRow
                flush
                title={label}
                subtitle={description}
                trailing={false}
                onPress={() => {
                  onClose();
                  setTimeout(onPress, DISMISSAL_DELAY_MS);
                }}
                {...rowProps}
              />
            </View>
          ))}
      </View>
    </Sheet>
  );
}
