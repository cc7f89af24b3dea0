import { msg } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks';
import { GlyphButton } from '../buttons';
import { Glyph } from '../Glyph';
import { TextBox, type TextBoxProps } from './TextBox';

export function SearchBox(
  props: Pick<TextBoxProps, 'label' | 'placeholder' | 'value' | 'onChangeText'>,
): ReactElement {
  const { t } = useLocale();
  return (
    <TextBox
      {...props}
      unlabelled
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="pl-3">
          <Glyph icon={Search} colour="muted-foreground" />
        </View>
      }
      trailing={
        props.value ? (
          <GlyphButton
            name={t(msg`Clear search`)}
            icon={X}
            size={20}
            look="quiet"
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
    />
  );
}
