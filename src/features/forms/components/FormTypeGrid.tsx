import type { ReactElement } from 'react';
import {
  Cells,
  GlyphTile,
  PressableCard,
  TitledGroup,
  Txt,
  type FormTypeModule,
} from '../../../components';
import { useLocale } from '../../../hooks';

interface FormTypeGridProps {
  title: string;
  types: FormTypeModule[];
  onSelect(type: string): void;
}

export function FormTypeGrid({ title, types, onSelect }: FormTypeGridProps): ReactElement {
  const { t } = useLocale();
  return (
    <TitledGroup title={title} bare>
      <Cells columnGap={12}>
        {types.map(({ definition: { type, name, purpose }, icon }) => (
          <PressableCard
            key={type}
            aria-label={t(name)}
            accessibilityHint={t(purpose)}
            onPress={() => onSelect(type)}
            className="grow basis-2/5 gap-1 !px-3"
          >
            <GlyphTile icon={icon} />
            <Txt variant="strong" className="mt-1">
              {t(name)}
            </Txt>
            <Txt variant="small" tone="muted">
              {t(purpose)}
            </Txt>
          </PressableCard>
        ))}
      </Cells>
    </TitledGroup>
  );
}
