import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Glyph } from '../Glyph';
import { Txt } from '../Txt';
import { useFocusRequest } from './focusRequests';

interface MoreDetailsProps {
  /** The fields inside. It starts open when any holds something, and opens for a red one. */
  names: readonly string[];
  spoken?: string;
  children: ReactNode;
}

/** Folds optional fields away. */
export function MoreDetails({
  names,
  spoken = 'More details',
  children,
}: MoreDetailsProps): ReactElement {
  const { getValues } = useFormContext();
  const [open, setOpen] = useState(() =>
    names.some(name => getValues(name) || getValues(name) === 0),
  );
  useFocusRequest(names, () => setOpen(true));
  return (
    <View className={open ? '-mt-2 gap-4' : '-my-2'}>
      <Pressable
        role="button"
        aria-label={spoken}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={`min-h-12 flex-row items-center gap-1 active:opacity-60 ${open ? '-mb-3' : ''}`}
      >
        <Txt variant="label" tone="primary">
          More details
        </Txt>
        <Glyph icon={open ? ChevronUp : ChevronDown} size={16} colour="primary" />
      </Pressable>
      {open && children}
    </View>
  );
}
