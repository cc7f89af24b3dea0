import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OpenedForm } from '../../../application/openForm';
import { GlyphButton, PushButton, TextBox, Txt } from '../../../components';
import { useSigningPad } from '../hooks/useSigningPad';
import { PadSurface } from './PadSurface';

export function SigningPad({ opened }: { opened: OpenedForm }): ReactElement {
  const model = useSigningPad(opened);
  return (
    <View className="flex-1 gap-3 px-6 py-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Txt role="heading" variant="title">
            {model.title}
          </Txt>
          <Txt tone="muted">{model.detail}</Txt>
        </View>
        <GlyphButton name="Cancel" icon={X} onPress={model.cancel} />
      </View>
      <TextBox
        label="Signer name"
        autoCapitalize="words"
        autoCorrect={false}
        value={model.name}
        onChangeText={model.setName}
        error={model.nameError}
      />
      <PadSurface strokes={model.strokes} onStroke={model.addStroke} />
      <View className="flex-row gap-2">
        <PushButton label="Clear" look="outline" className="grow" onPress={model.clear} />
        <PushButton
          label="Done"
          className="grow-[3]"
          disabled={!model.ready}
          busy={model.busy}
          onPress={model.done}
        />
      </View>
    </View>
  );
}
