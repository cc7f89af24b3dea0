import { msg } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLocale } from '../../hooks';
import { useDerivedFieldValue } from '../fields/fieldHooks';
import { Glyph } from '../Glyph';
import { Txt } from '../Txt';
import { useFocusRequest } from './focusRequests';

interface MoreDetailsProps {
  /** The fields inside. It opens when one has a value or receives a focus request. */
  names: readonly string[];
  /** Replaces "More details". */
  label?: string;
  spoken?: string;
  children: ReactNode;
}

/** Folds optional fields away. */
export function MoreDetails({
  names,
  label,
  spoken = label,
  children,
}: MoreDetailsProps): ReactElement {
  const { t } = useLocale();
  const hasValue = useDerivedFieldValue(names, (...values: unknown[]) =>
    values.some(value => value || value === 0),
  );
  const [open, setOpen] = useState(hasValue);
  useEffect(() => {
    if (hasValue) {
      setOpen(true);
    }
  }, [hasValue]);
  useFocusRequest(names, () => setOpen(true));
  return (
    <View className={open ? '-mt-2 gap-4' : '-my-2'}>
      <Pressable
        role="button"
        aria-label={spoken ?? t(msg`More details`)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={`min-h-12 flex-row items-center gap-1 active:opacity-60 ${open ? '-mb-3' : ''}`}
      >
        <Txt variant="label" tone="primary" className="shrink">
          {label ?? t(msg`More details`)}
        </Txt>
        <Glyph icon={open ? ChevronUp : ChevronDown} size={16} colour="primary" />
      </Pressable>
      {open && children}
    </View>
  );
}
