import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Slash from 'lucide-react-native/icons/slash';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import {
  Glyph,
  GlyphButton,
  Txt,
  useAskUser,
  useChoices,
  type GlyphShape,
} from '../../../components';
import type { Message } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import { inkColours, type InkColour } from '../domain/InkMark';
import type { InkTool } from '../domain/tools';
import type { DrawingEditorModel } from '../hooks/useDrawingEditor';
import type { MarkHistory } from '../hooks/useMarkHistory';

const toolOptions: { tool: InkTool; label: Message; icon: GlyphShape }[] = [
  { tool: 'pen', label: msg`Pen`, icon: Pencil },
  { tool: 'line', label: msg`Line`, icon: Slash },
  { tool: 'arrow', label: msg`Arrow`, icon: MoveUpRight },
  { tool: 'label', label: msg`Label`, icon: Type },
  { tool: 'eraser', label: msg`Eraser`, icon: Eraser },
];

const colourLabels: Record<InkColour, Message> = {
  black: msg`Black`,
  red: msg`Red`,
  blue: msg`Blue`,
};

interface DrawingToolbarProps {
  editor: DrawingEditorModel;
  history: MarkHistory;
  hasArrowTool: boolean;
}

export function DrawingToolbar({
  editor,
  history,
  hasArrowTool,
}: DrawingToolbarProps): ReactElement {
  const { t } = useLocale();
  const ask = useAskUser();
  const colourOptions = useChoices(colourLabels);
  const confirmClear = async (): Promise<void> => {
    if (
      await ask({
        title: t(msg`Clear the drawing?`),
        message: t(msg`All of its lines and labels will be removed.`),
        yes: t(msg`Clear all`),
        destructive: true,
      })
    ) {
      history.commitMarks([]);
    }
  };
  const availableTools = toolOptions.filter(({ tool }) => hasArrowTool || tool !== 'arrow');
  return (
    <View className="rounded-2xl border border-border bg-card p-1">
      <View role="radiogroup" aria-label={t(msg`Tool`)} className="flex-row">
        {availableTools.map(({ tool, label, icon }) => {
          const isSelected = tool === editor.tool;
          return (
            <Pressable
              key={tool}
              role="radio"
              aria-label={t(label)}
              aria-checked={isSelected}
              onPress={() => editor.selectTool(tool)}
              className={`min-h-12 min-w-12 flex-1 items-center justify-center rounded-xl active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-card'}`}
            >
              <Glyph icon={icon} colour={isSelected ? 'primary-foreground' : 'foreground'} />
              <Txt variant="tag" tone={isSelected ? 'onPrimary' : 'foreground'}>
                {t(label)}
              </Txt>
            </Pressable>
          );
        })}
      </View>
      <View className="flex-row pt-1">
        <View role="radiogroup" aria-label={t(msg`Colour`)} className="flex-1 flex-row">
          {colourOptions.map(({ value, label }) => (
            <Pressable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={value === editor.colour}
              onPress={() => editor.selectColour(value)}
              className="h-12 w-12 items-center justify-center active:opacity-70"
            >
              <View
                className="h-9 w-9 items-center justify-center rounded-full border-2 border-paper"
                style={{ backgroundColor: inkColours[value] }}
              >
                {value === editor.colour && <Glyph icon={Check} colour="paper" />}
              </View>
            </Pressable>
          ))}
        </View>
        <GlyphButton
          name={t(msg`Undo`)}
          icon={Undo2}
          disabled={!history.canUndo}
          onPress={history.undoChange}
        />
        <GlyphButton
          name={t(msg`Clear`)}
          icon={Trash2}
          disabled={history.marks.length === 0}
          onPress={confirmClear}
        />
      </View>
    </View>
  );
}
